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
  let previousEndOffset = 0;
  for (const token of reading.match(/[가-힣]+/g) ?? []) {
    const tokenOffset = reading.indexOf(token, previousEndOffset);
    const isAfterSpace =
      previousEndOffset > 0 && reading.slice(previousEndOffset, tokenOffset) === ' ';
    previousEndOffset = tokenOffset + token.length;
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
