import { range } from 'es-toolkit';

/** Each feature lists groups of jamo. Two jamo differ in a feature when no group has both. */
type Feature = string[];

const CONSONANT_FEATURES: Record<string, Feature> = {
  place: ['ㅂㅃㅍㅁ', 'ㄷㄸㅌㄴㄹㅅㅆ', 'ㅈㅉㅊ', 'ㄱㄲㅋㅇ', 'ㅎ'],
  manner: ['ㅂㅃㅍㄷㄸㅌㄱㄲㅋ', 'ㅈㅉㅊ', 'ㅅㅆㅎ', 'ㅁㄴㅇ', 'ㄹ'],
  phonation: ['ㅂㄷㄱㅈㅅㅁㄴㅇㄹ', 'ㅃㄸㄲㅉㅆ', 'ㅍㅌㅋㅊㅎ'],
};

/** ㅐ/ㅔ, ㅒ/ㅖ and ㅚ/ㅙ/ㅞ share every feature, because native speakers merge them. */
const VOWEL_FEATURES: Record<string, Feature> = {
  glide: ['ㅏㅐㅓㅔㅗㅜㅡㅣ', 'ㅑㅒㅕㅖㅛㅠ', 'ㅘㅙㅚㅝㅞㅟ', 'ㅢ'],
  height: ['ㅣㅟㅢㅡㅜㅠ', 'ㅐㅔㅒㅖㅙㅚㅞㅓㅕㅝㅗㅛ', 'ㅏㅑㅘ'],
  backnessAndRounding: ['ㅣㅟㅢㅐㅔㅒㅖㅙㅚㅞ', 'ㅡㅓㅕㅝㅏㅑㅘ', 'ㅜㅠㅗㅛ'],
};

const FEATURE_COUNT = 3;
const GROUPS = [...Object.values(CONSONANT_FEATURES), ...Object.values(VOWEL_FEATURES)].flat();
const FIRST_JAMO_CODE = 'ㄱ'.charCodeAt(0);
const ALL_JAMO = range(FIRST_JAMO_CODE, 'ㅣ'.charCodeAt(0) + 1).map((code) =>
  String.fromCharCode(code),
);

/** Tabulated, because an alignment compares every expected phoneme with every recognized one. */
const DISTANCES = ALL_JAMO.map((first) =>
  ALL_JAMO.map(
    (second) =>
      FEATURE_COUNT -
      GROUPS.filter((group) => group.includes(first) && group.includes(second)).length,
  ),
);

/** The number of features, 0 to 3, in which two spoken jamo differ. */
export function getPhoneticDistance(first: string, second: string): number {
  return DISTANCES[first.charCodeAt(0) - FIRST_JAMO_CODE][second.charCodeAt(0) - FIRST_JAMO_CODE];
}

export function isSameSound(first: string, second: string): boolean {
  return getPhoneticDistance(first, second) === 0;
}
