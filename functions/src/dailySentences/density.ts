import { analyzeText, type Pattern } from '@ttobak/korean';
import { countBy, identity, sumBy } from 'es-toolkit';

export interface SoundCounts {
  syllableCount: number;
  /** Spoken phonemes by pattern. A pattern that does not occur has no entry. */
  patternCounts: Partial<Record<Pattern, number>>;
}

/**
 * The density from which text is rich in a pattern: about twice that of the bundled sentences.
 * `vowel` cannot double, because most syllables already have a monophthong.
 */
const RICH_DENSITIES: Record<Pattern, number> = {
  final: 0.6,
  aspirated: 0.16,
  tense: 0.24,
  rl: 0.3,
  complexVowel: 0.13,
  glide: 0.29,
  vowel: 0.9,
};

export function countSounds(text: string): SoundCounts {
  const { syllables, phonemes } = analyzeText(text);
  const patternTags = phonemes.flatMap((phoneme) => phoneme.patternTags);
  return { syllableCount: syllables.length, patternCounts: countBy(patternTags, identity) };
}

/** Spoken phonemes of `pattern` per syllable, over all of `sentences`. */
export function getDensity(sentences: SoundCounts[], pattern: Pattern): number {
  const phonemeCount = sumBy(sentences, ({ patternCounts }) => patternCounts[pattern] ?? 0);
  return phonemeCount / sumBy(sentences, ({ syllableCount }) => syllableCount);
}

/** The density on a scale that all patterns share: 1 or more is rich. */
export function getRichness(sentences: SoundCounts[], pattern: Pattern): number {
  return getDensity(sentences, pattern) / RICH_DENSITIES[pattern];
}

export function isRichIn(sentence: SoundCounts, pattern: Pattern): boolean {
  return getRichness([sentence], pattern) >= 1;
}
