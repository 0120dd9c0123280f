import { analyzeText } from '@ttobak/korean';

import { createStopSyllable, joinSamples } from '../../../tests/fixtures/syntheticAudio';
import { detectSpeechSegments } from '../audio/speechSegments';
import { judgeStop, measurePhraseInitialStops } from './stops';

describe('judgeStop', () => {
  test.each([
    ['ㄸ', 12, null],
    ['ㄸ', 60, 'ㄷ'],
    ['ㄷ', 110, null],
    ['ㅌ', 40, null],
    ['ㄷ', 8, 'ㄸ'],
    ['ㅍ', 8, 'ㅃ'],
  ])('%s at %i ms is substituted by %s', (jamo, voicingMs, substitutedJamo) => {
    expect(judgeStop(jamo, 'ㅏ', { burstMs: 0, voicingMs, isNoisy: false })).toEqual({
      voiceOnsetTimeMs: voicingMs,
      substitutedJamo,
    });
  });

  test.each([
    ['a lax stop just inside the tense zone', 'ㅂ', 'ㅏ', 22, false],
    ['a short lax stop in noise', 'ㅂ', 'ㅏ', 8, true],
    ['a slow ㄲ before a high vowel', 'ㄲ', 'ㅣ', 38, false],
    ['an affricate', 'ㅉ', 'ㅏ', 60, false],
  ])('abstains on %s', (_name, jamo, vowel, voicingMs, isNoisy) => {
    expect(judgeStop(jamo, vowel, { burstMs: 0, voicingMs, isNoisy })).toBeNull();
  });
});

describe('measurePhraseInitialStops', () => {
  // Speech from 300 to 660 ms and from 1160 to 1520 ms.
  const samples = joinSamples(createStopSyllable(60), createStopSyllable(60));

  function listMeasuredIndexes(text, startTimesMs) {
    const { phonemes, syllables } = analyzeText(text);
    const words = startTimesMs.map((startMs) => ({ startMs, durationMs: 100 }));
    const wordOfEachPhoneme = phonemes.map(
      ({ syllableIndex }) => words[syllables[syllableIndex].wordIndex],
    );
    const recording = { samples, segments: detectSpeechSegments(samples) };
    return [...measurePhraseInitialStops(recording, phonemes, wordOfEachPhoneme).keys()];
  }

  test('measures the first stop and a stop after a pause', () => {
    expect(listMeasuredIndexes('다 가', [300, 1160])).toEqual([0, 2]);
  });

  test('skips a stop inside a phrase', () => {
    expect(listMeasuredIndexes('다 가', [300, 400])).toEqual([0]);
  });

  test('skips a stop whose voicing is found before its word', () => {
    expect(listMeasuredIndexes('다', [460])).toEqual([]);
  });

  test('skips a stop that follows a filler', () => {
    expect(listMeasuredIndexes('다', [560])).toEqual([]);
  });
});
