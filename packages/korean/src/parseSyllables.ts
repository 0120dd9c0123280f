import { decomposeSyllable, type SyllableJamo } from './jamo';

/** A written syllable and its context. A token is an unbroken run of Hangul syllables. */
export interface WrittenSyllable extends SyllableJamo {
  character: string;
  /** Index of `character` in the reading. */
  offset: number;
  token: string;
  indexInToken: number;
  /** What lies between the previous syllable and this one. Unscored text is a `pause`. */
  separator: 'none' | 'space' | 'pause';
}

export function parseSyllables(reading: string): WrittenSyllable[] {
  const syllables: WrittenSyllable[] = [];
  for (const { 0: token, index: tokenOffset } of reading.matchAll(/[가-힣]+/g)) {
    const isAfterSpace =
      reading[tokenOffset - 1] === ' ' && syllables.at(-1)?.offset === tokenOffset - 2;
    const tokenSeparator = isAfterSpace ? 'space' : 'pause';
    for (let indexInToken = 0; indexInToken < token.length; indexInToken++) {
      const character = token[indexInToken];
      const { initial, medial, final } = decomposeSyllable(character);
      const offset = tokenOffset + indexInToken;
      const separator = indexInToken === 0 ? tokenSeparator : 'none';
      syllables.push({ initial, medial, final, character, offset, token, indexInToken, separator });
    }
  }
  return syllables;
}

/** Replaces the nth Hangul syllable of `reading` with the nth element of `replacements`. */
export function replaceSyllables(reading: string, replacements: string[]): string {
  let index = 0;
  return reading.replace(/[가-힣]/g, () => replacements[index++]);
}
