import { normalizeText } from './normalizeText';
import { spellNumbers } from './numbers/spellNumbers';

const MAX_SYLLABLE_COUNT = 30;
const SPOKEN_CHARACTER = /[가-힣\d]/;

/** From coarse to fine. The matches of each pattern concatenate to the whole input. */
const UNIT_PATTERNS = [
  // Sentences.
  /.*?(?:[.!?…。]["'”’)]* |[가-힣][.!?…。]+(?=[가-힣])|$)/g,
  // Words. A number stays with the next word, which may be the counter that selects its reading.
  /(?:\d (?=[가-힣])|[^ ])+ ?/g,
  // Numbers with their counters, and single syllables.
  /\d[\d,.:%-]* ?[가-힣]{0,3}|[가-힣]|[^가-힣\d]+/g,
  // Characters.
  /\d%|./gu,
];

function countSyllables(text: string): number {
  return spellNumbers(text).match(/[가-힣]/g)?.length ?? 0;
}

/** Packs the units of `level` into parts, and splits an oversized unit at the next level. */
function splitAtLevel(text: string, level: number): string[] {
  if (countSyllables(text) <= MAX_SYLLABLE_COUNT) return [text];
  const parts: string[] = [];
  let currentPart = '';
  for (const unit of text.match(UNIT_PATTERNS[level]) ?? []) {
    if (!SPOKEN_CHARACTER.test(unit) || countSyllables(currentPart + unit) <= MAX_SYLLABLE_COUNT) {
      currentPart += unit;
      continue;
    }
    const unitParts = splitAtLevel(unit, level + 1);
    if (countSyllables(currentPart) === 0) unitParts[0] = currentPart + unitParts[0];
    else parts.push(currentPart);
    parts.push(...unitParts.slice(0, -1));
    currentPart = unitParts[unitParts.length - 1];
  }
  return [...parts, currentPart];
}

/**
 * Splits `text` into parts of 1 to 30 spoken syllables: between sentences where possible, then
 * between words, then inside a word. Text without a syllable has no parts.
 */
export function splitText(text: string): string[] {
  const normalizedText = normalizeText(text);
  if (countSyllables(normalizedText) === 0) return [];
  return splitAtLevel(normalizedText, 0).map((part) => part.trim());
}
