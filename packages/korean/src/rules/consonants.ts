// prettier-ignore
const CLUSTERS: Record<string, [string, string]> = {
  ㄳ: ['ㄱ', 'ㅅ'], ㄵ: ['ㄴ', 'ㅈ'], ㄶ: ['ㄴ', 'ㅎ'], ㄺ: ['ㄹ', 'ㄱ'], ㄻ: ['ㄹ', 'ㅁ'],
  ㄼ: ['ㄹ', 'ㅂ'], ㄽ: ['ㄹ', 'ㅅ'], ㄾ: ['ㄹ', 'ㅌ'], ㄿ: ['ㄹ', 'ㅍ'], ㅀ: ['ㄹ', 'ㅎ'],
  ㅄ: ['ㅂ', 'ㅅ'],
};

/** Maps each jamo of `keys` to the jamo at the same index of `values`. */
export function createJamoMap(keys: string, values: string): ReadonlyMap<string, string> {
  return new Map([...keys].map((key, index) => [key, values[index]]));
}

export const TENSE_BY_LAX = createJamoMap('ㄱㄷㅂㅅㅈ', 'ㄲㄸㅃㅆㅉ');

/** The consonant of `final` that stays in its syllable (or ''), and the one that can leave it. */
export function splitFinal(final: string): [string, string] {
  return CLUSTERS[final] ?? ['', final];
}
