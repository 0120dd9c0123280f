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

/** For each jamo of `features`, its group in each feature. */
function listFeatureValues(features: Record<string, Feature>): [string, string[]][] {
  const groups = Object.values(features).flat();
  return [...new Set(groups.join(''))].map((jamo) => [
    jamo,
    groups.filter((group) => group.includes(jamo)),
  ]);
}

const FEATURE_VALUES = Object.fromEntries(
  [CONSONANT_FEATURES, VOWEL_FEATURES].flatMap(listFeatureValues),
);

/** The number of features, 0 to 3, in which two spoken jamo differ. */
export function getPhoneticDistance(firstJamo: string, secondJamo: string): number {
  const first = FEATURE_VALUES[firstJamo];
  const second = FEATURE_VALUES[secondJamo];
  return first.reduce((count, value, index) => count + Number(value !== second[index]), 0);
}

export function isSameSound(firstJamo: string, secondJamo: string): boolean {
  return getPhoneticDistance(firstJamo, secondJamo) === 0;
}
