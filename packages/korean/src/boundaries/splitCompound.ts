import { hasKey, type SortedRecords } from '../exceptions/sortedRecords';
import { isInflection } from '../grammar/suffixes';

/** Almost every syllable is a noun by itself, so shorter constituents would match any text. */
export const MIN_CONSTITUENT_LENGTH = 2;
export const MAX_CONSTITUENT_LENGTH = 5;
const MIN_COMPOUND_LENGTH = 2 * MIN_CONSTITUENT_LENGTH;
/** Bounds the backtracking for text without spaces. */
const MAX_COMPOUND_LENGTH = 16;

/** Tries the longest noun first, and backtracks if the rest of `text` cannot be matched. */
function matchNouns(text: string, constituents: SortedRecords): string[] | null {
  const maxLength = Math.min(text.length, MAX_CONSTITUENT_LENGTH);
  for (let length = maxLength; length >= MIN_CONSTITUENT_LENGTH; length--) {
    const noun = text.slice(0, length);
    if (!hasKey(constituents, noun)) continue;
    const rest = text.slice(length);
    const followingNouns = isInflection(rest) ? [] : matchNouns(rest, constituents);
    if (followingNouns) return [noun, ...followingNouns];
  }
  return null;
}

/**
 * The nouns that cover all of `token` but its particles and endings, or an empty array.
 * 가정법원에 gives 가정 and 법원, because 가정법 leaves 원에 unmatched. A compound that is in
 * `constituents` stays whole.
 */
export function splitCompound(token: string, constituents: SortedRecords): string[] {
  if (token.length < MIN_COMPOUND_LENGTH || token.length > MAX_COMPOUND_LENGTH) return [];
  return matchNouns(token, constituents) ?? [];
}
