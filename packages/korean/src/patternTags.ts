import { PATTERNS, type Pattern, type PhonemePosition } from './types';

export const PATTERN_JAMO: Record<Exclude<Pattern, 'final'>, string[]> = {
  aspirated: [...'ㅋㅌㅍㅊ'],
  tense: [...'ㄲㄸㅃㅆㅉ'],
  rl: ['ㄹ'],
  complexVowel: [...'ㅘㅙㅚㅝㅞㅟㅢ'],
  glide: [...'ㅑㅒㅕㅖㅛㅠ'],
  vowel: [...'ㅏㅐㅓㅔㅗㅜㅡㅣ'],
};

/** The weakness patterns that a spoken `jamo` belongs to, in the order of `PATTERNS`. */
export function getPatternTags(jamo: string, position: PhonemePosition): Pattern[] {
  return PATTERNS.filter((pattern) =>
    pattern === 'final' ? position === 'final' : PATTERN_JAMO[pattern].includes(jamo),
  );
}
