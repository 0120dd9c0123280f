import { LANGUAGES } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';

import { findSoundLesson, getSoundGuide, SOUND_GUIDES, SOUND_LESSONS } from './sounds';

const MAX_ADVICE_LENGTHS = { articulation: 60, cue: 85, alternativeCue: 85, tip: 185 };

function expectSpokenSound(text, jamo, position) {
  expect(analyzeText(text).phonemes).toContainEqual(expect.objectContaining({ jamo, position }));
}

describe('SOUND_LESSONS', () => {
  it.each([
    ['stage-1', 'ㅏㅓㅗㅜㅡㅣㅔㄱㄷㅂㅅㅈ'],
    ['stage-2', 'ㅋㅌㅍㅊㅎ'],
    ['stage-3', 'ㄲㄸㅃㅆㅉ'],
    ['stage-4', 'ㄴㅁㄹ'],
  ])('gives %s the sounds %s', (unitId, expectedJamo) => {
    const lessons = SOUND_LESSONS.filter((lesson) => lesson.unitId === unitId);

    expect(lessons.map((lesson) => lesson.jamo).join('')).toBe(expectedJamo);
  });

  describe.each(SOUND_LESSONS)('$position $jamo', ({ jamo, position, items }) => {
    it('runs from a syllable to a phrase in six items', () => {
      expect(items).toHaveLength(6);
      expect(analyzeText(items[0].text).syllables).toHaveLength(1);
      expect(analyzeText(items[5].text).words.length).toBeGreaterThan(1);
    });

    it.each(items)('is spoken in $text', ({ text }) => {
      expectSpokenSound(text, jamo, position);
    });
  });
});

describe('findSoundLesson', () => {
  it('returns the lesson of a stage sound', () => {
    expect(findSoundLesson('ㄸ', 'initial')).toMatchObject({ jamo: 'ㄸ', unitId: 'stage-3' });
  });

  it('returns undefined for a position that no stage teaches', () => {
    expect(findSoundLesson('ㄱ', 'final')).toBeUndefined();
  });
});

describe('SOUND_GUIDES', () => {
  it.each([
    ['initial', 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅈㅉㅊㅋㅌㅍㅎ'],
    ['medial', 'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ'],
    ['final', 'ㄱㄴㄷㄹㅁㅂㅇ'],
  ])('covers every %s', (position, expectedJamo) => {
    const guides = SOUND_GUIDES.filter((guide) => guide.position === position);

    expect(guides.map((guide) => guide.jamo).join('')).toBe(expectedJamo);
  });

  it.each(SOUND_GUIDES)('has an example with $position $jamo', ({ jamo, position, example }) => {
    expectSpokenSound(example.text, jamo, position);
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    const adviceList = SOUND_GUIDES.map((guide) => guide.advice[language]);

    it.each(Object.entries(MAX_ADVICE_LENGTHS))(
      'has a %s of 1 to %i characters for every sound',
      (field, maxLength) => {
        const texts = adviceList.map((advice) => advice[field]);

        expect(texts.filter((text) => text.length === 0 || text.length > maxLength)).toEqual([]);
      },
    );

    it('never repeats the cue as the alternative cue', () => {
      expect(adviceList.filter((advice) => advice.cue === advice.alternativeCue)).toEqual([]);
    });
  });
});

describe('getSoundGuide', () => {
  it.each(['initial', 'final'])('returns the guide for a consonant as %s', (position) => {
    expect(getSoundGuide('ㄹ', position)).toMatchObject({ jamo: 'ㄹ', position });
  });

  it('rejects a jamo that is never spoken at the position', () => {
    expect(() => getSoundGuide('ㅇ', 'initial')).toThrow('jamo "ㅇ" at position "initial"');
  });
});
