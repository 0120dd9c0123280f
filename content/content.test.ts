import { sentenceSchema } from '@ttobak/api';
import { analyzeText, getPronunciation, PATTERNS } from '@ttobak/korean';

import { countSounds, isRichIn } from '../functions/src/dailySentences/density';
import { FALLBACK_SENTENCES } from './challengeSentences';
import { GAME_SYLLABLES, GAME_WORDS, TONGUE_TWISTERS } from './games';
import { MINIMAL_PAIR_SETS } from './minimalPairs';
import { SOUND_GUIDES, SOUND_LESSONS } from './sounds';
import { getUnit, UNITS } from './units';

const ALL_ITEMS = [
  ...UNITS.flatMap(({ items }) => items),
  ...SOUND_GUIDES.map(({ example }) => example),
  ...MINIMAL_PAIR_SETS.flatMap(({ words }) => words),
  ...Object.values(FALLBACK_SENTENCES).flat(),
  ...GAME_WORDS,
  ...TONGUE_TWISTERS,
];

const getText = ({ text }) => text;
const isSentence = ({ text }) => /[.?!]$/.test(text);
const listUnits = (kind) => UNITS.filter((unit) => unit.kind === kind);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) < index);
const countSamples = (text, pattern) => countSounds(text).patternCounts[pattern] ?? 0;

describe('every item', () => {
  it('has a unique id', () => {
    expect(findDuplicates(ALL_ITEMS.map(({ id }) => id))).toEqual([]);
  });

  it('has a valid id and all four translations', () => {
    expect(ALL_ITEMS.filter((item) => !sentenceSchema.safeParse(item).success)).toEqual([]);
  });

  it('is written in Hangul syllables, with single spaces', () => {
    const koreanRegex = /^[가-힣]+([,.?!]? [가-힣]+)*[.?!]?$/;
    expect(ALL_ITEMS.map(getText).filter((text) => !koreanRegex.test(text))).toEqual([]);
  });

  it('has at most 30 syllables, so that it fits one recording', () => {
    const texts = ALL_ITEMS.map(getText);
    expect(texts.filter((text) => countSounds(text).syllableCount > 30)).toEqual([]);
  });
});

describe.each([
  ['en', /[a-z]/i, /[\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}đơưẠ-ỹ]/u],
  ['zh-Hans', /\p{sc=Han}/u, /[\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u],
  ['ja', /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u, /\p{sc=Hangul}/u],
  ['vi', /\p{sc=Latin}/u, /[\p{sc=Hangul}\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u],
])('every %s translation', (language, ownScriptRegex, otherScriptRegex) => {
  const translations = ALL_ITEMS.map((item) => item.translations[language]);

  it('uses the script of its language', () => {
    expect(translations.filter((text) => !ownScriptRegex.test(text))).toEqual([]);
  });

  it('uses no script of another language', () => {
    expect(translations.filter((text) => otherScriptRegex.test(text))).toEqual([]);
  });
});

describe('UNITS', () => {
  it.each([
    ['courseDay', 5, 12],
    ['stage', 4, 18],
    ['theme', 3, 25],
    ['track', 8, 15],
  ])('has, of kind %s, %i units of at least %i items', (kind, unitCount, minItemCount) => {
    const itemCounts = listUnits(kind).map(({ items }) => items.length);
    expect(itemCounts).toHaveLength(unitCount);
    expect(Math.min(...itemCounts)).toBeGreaterThanOrEqual(minItemCount);
  });

  it.each(listUnits('courseDay'))('has at least 8 sentences in $id', ({ items }) => {
    expect(items.filter(isSentence).length).toBeGreaterThanOrEqual(8);
  });

  it.each(listUnits('track'))('has only sentences in $id', ({ items }) => {
    expect(items.filter((item) => !isSentence(item))).toEqual([]);
  });

  it.each(PATTERNS)('gives at least 10 samples of %s on Day 1', (pattern) => {
    const samples = getUnit('course-1')
      .items.flatMap(({ text }) => analyzeText(text).phonemes)
      .filter(({ patternTags }) => patternTags.includes(pattern));
    expect(samples.length).toBeGreaterThanOrEqual(10);
  });

  it('repeats no text across the course, themes and tracks', () => {
    const items = UNITS.filter(({ kind }) => kind !== 'stage').flatMap((unit) => unit.items);
    expect(findDuplicates(items.map(getText))).toEqual([]);
  });

  it('has every sound lesson in the stages, in teaching order', () => {
    const expectedItems = SOUND_LESSONS.flatMap(({ items }) => items);
    expect(listUnits('stage').flatMap(({ items }) => items)).toEqual(expectedItems);
  });
});

describe('getUnit', () => {
  it('returns the unit with the given id', () => {
    expect(getUnit('track-travel-2')).toMatchObject({ topic: 'travel', order: 2, part: 2 });
  });

  it('names an unknown id in its error', () => {
    expect(() => getUnit('course-6')).toThrow('"course-6"');
  });
});

describe.each(PATTERNS)('content for the pattern %s', (pattern) => {
  const hasPattern = (text) => countSamples(text, pattern) > 0;

  it('has at least 15 fallback sentences', () => {
    expect(FALLBACK_SENTENCES[pattern].filter(isSentence).length).toBeGreaterThanOrEqual(15);
  });

  it('has only fallback sentences that are rich in it', () => {
    const texts = FALLBACK_SENTENCES[pattern].map(getText);
    expect(texts.filter((text) => !isRichIn(countSounds(text), pattern))).toEqual([]);
  });

  it('has at least 30 game words', () => {
    expect(GAME_WORDS.map(getText).filter(hasPattern).length).toBeGreaterThanOrEqual(30);
  });

  it('has at least 12 game syllables', () => {
    expect(GAME_SYLLABLES.filter(hasPattern).length).toBeGreaterThanOrEqual(12);
  });
});

describe('game content', () => {
  it('has at least 220 words', () => {
    expect(GAME_WORDS.length).toBeGreaterThanOrEqual(220);
  });

  it('has no two words with the same spoken form', () => {
    expect(findDuplicates(GAME_WORDS.map(({ text }) => getPronunciation(text)))).toEqual([]);
  });

  it('has no syllable twice', () => {
    expect(findDuplicates(GAME_SYLLABLES)).toEqual([]);
  });

  it('has only syllables that are spoken as written', () => {
    expect(GAME_SYLLABLES.map((syllable) => getPronunciation(syllable))).toEqual(GAME_SYLLABLES);
  });

  it.each(['easy', 'medium', 'hard'])('has at least 4 %s tongue twisters', (difficulty) => {
    const twisters = TONGUE_TWISTERS.filter((twister) => twister.difficulty === difficulty);
    expect(twisters.length).toBeGreaterThanOrEqual(4);
  });
});
