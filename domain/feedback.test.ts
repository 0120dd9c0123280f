import { analyzeText } from '@ttobak/korean';

import { createAttemptScore } from '../tests/support/fakeServices';
import { createScoreWithError } from '../tests/support/scores';
import { scoreTranscript } from '../tests/support/scoreTranscript';
import { getAspirationVerdict, getFeedback, hasFailedBefore } from './feedback';

/** A score of 물 주세요 in which every phoneme of 주세요 has `changes`. */
function createScoreWithSecondWord(changes) {
  const score = createAttemptScore('물 주세요');
  const phonemes = score.phonemes.map((phoneme) =>
    phoneme.syllableIndex > 0 ? { ...phoneme, ...changes } : phoneme,
  );
  return { ...score, phonemes };
}

describe('getFeedback', () => {
  test.each([
    ['딸', 'ㄸ', 'initial', 'substitution', 'ㄷ', '달'],
    ['물', 'ㄹ', 'final', 'substitution', 'ㄴ', '문'],
    ['책', 'ㄱ', 'final', 'omission', null, '채'],
    ['해', 'ㅎ', 'initial', 'omission', null, '애'],
    ['밥', 'ㅂ', 'final', 'insertion', 'ㅡ', '바브'],
    ['강', 'ㅇ', 'final', 'insertion', 'ㅡ', '강으'],
    ['가', 'ㅏ', 'medial', 'insertion', 'ㄴ', '간'],
    ['가', 'ㄱ', 'initial', 'distortion', null, null],
    ['각', 'ㄱ', 'final', 'substitution', 'ㄸ', null],
  ])(
    '%s with %s %s as a %s (%s) was heard as %s',
    (text, jamo, position, errorType, recognizedJamo, heardText) => {
      const score = createScoreWithError(text, { jamo, position, errorType, recognizedJamo });
      expect(getFeedback(analyzeText(text), score)).toMatchObject({
        kind: 'sound',
        expectedText: text,
        heardText,
      });
    },
  );

  test('compares spoken syllables, not written ones', () => {
    const score = createScoreWithError('합니다', {
      jamo: 'ㅁ',
      errorType: 'substitution',
      recognizedJamo: 'ㅂ',
    });
    expect(getFeedback(analyzeText('합니다'), score)).toMatchObject({
      expectedText: '함',
      heardText: '합',
    });
  });

  test('names an unread word instead of one of its sounds', () => {
    const score = createScoreWithSecondWord({ score: 0, errorType: 'omission' });
    expect(getFeedback(analyzeText('물 주세요'), score)).toEqual({
      kind: 'unreadWord',
      word: '주세요',
    });
  });

  test('blames no sound for a low score that is not attributed', () => {
    const score = createScoreWithSecondWord({ score: 50, isAttributed: false });
    expect(getFeedback(analyzeText('물 주세요'), score)).toEqual({
      kind: 'unclearWord',
      word: '주세요',
    });
  });

  test('names the word of an unattributed error although its mean score is good', () => {
    expect(getFeedback(analyzeText('아마'), scoreTranscript('아마', '하마'))).toEqual({
      kind: 'unclearWord',
      word: '아마',
    });
  });

  test('names only the word when the server expected another sound', () => {
    expect(getFeedback(analyzeText('2'), scoreTranscript('둘', '뚤'))).toMatchObject({
      kind: 'unclearWord',
    });
  });

  test('accepts a score for a reading with more syllables', () => {
    expect(getFeedback(analyzeText('5번'), createAttemptScore('다섯 번'))).toEqual({
      kind: 'none',
    });
  });

  test('reports low fluency when every sound is right', () => {
    expect(getFeedback(analyzeText('물'), createAttemptScore('물', 95, 50))).toEqual({
      kind: 'fluency',
    });
  });

  test('finds nothing to fix in a good reading with unscored words', () => {
    expect(getFeedback(analyzeText('TV 봐요'), createAttemptScore('TV 봐요'))).toEqual({
      kind: 'none',
    });
  });
});

test.each([
  [['tense'], 'none', 10, 'correct'],
  [['tense'], 'substitution', 70, 'tooLong'],
  [[], 'none', 70, 'correct'],
  [[], 'substitution', 5, 'tooShort'],
  [[], 'none', 5, 'borderline'],
])(
  'a stop with tags %j, error %s and voice onset time %d ms is %s',
  (patternTags, errorType, voiceOnsetTimeMs, expected) => {
    expect(
      getAspirationVerdict(
        { patternTags, errorType, score: 90, isAttributed: true },
        voiceOnsetTimeMs,
      ),
    ).toBe(expected);
  },
);

test('hasFailedBefore ignores an earlier score that lacks the syllable', () => {
  const lastPhoneme = createAttemptScore('물 주세요').phonemes.at(-1);
  expect(hasFailedBefore(lastPhoneme, [createAttemptScore('물', 20)])).toBe(false);
});
