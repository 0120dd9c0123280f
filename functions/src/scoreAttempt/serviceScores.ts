import {
  decomposeSyllable,
  SILENT_INITIAL,
  type Phoneme,
  type Syllable,
  type TextAnalysis,
} from '@ttobak/korean';
import { isEqual, uniqWith } from 'es-toolkit';

import type { TimedScore, WordAssessment } from '../speech';

export interface ServiceScore {
  score: number;
  /** False for the score of a whole syllable or word. */
  isAttributed: boolean;
  word: WordAssessment;
}

/** The phonemes that each of the service's unnamed entries would score, in order. */
type EntryLayout = Phoneme[][];

/** The scored syllables in ordinary spelling, with digits spelled out and a space for other text. */
export function getReferenceText({ reading }: TextAnalysis): string {
  return reading.replace(/[^가-힣]+/g, ' ').trim();
}

/** True when a sound change gave the syllable an initial that its spelling lacks: 어 in 먹어. */
function hasCarriedInitial({ written, phonemes }: Syllable): boolean {
  return (
    phonemes[0].position === 'initial' && decomposeSyllable(written).initial === SILENT_INITIAL
  );
}

/** The service reports a doubled consonant, as in 만나, as one entry. */
function mergeDoubledConsonants(layout: EntryLayout): EntryLayout {
  const isDoubled = (index: number): boolean =>
    layout[index]?.[0]?.position === 'final' &&
    layout[index][0].jamo === layout[index + 1]?.[0]?.jamo;
  return layout
    .map((entry, index) => (isDoubled(index) ? [...entry, ...layout[index + 1]] : entry))
    .filter((_, index) => !isDoubled(index - 1));
}

/** The service may count a carried consonant on either side of a boundary, and may merge doubles. */
function listLayouts(syllables: Syllable[], nextSyllable: Syllable | undefined): EntryLayout[] {
  const phonemes = syllables.flatMap((syllable) => syllable.phonemes);
  const joinedLayout = phonemes.map((phoneme) => [phoneme]);
  const separateLayout = joinedLayout.slice(hasCarriedInitial(syllables[0]) ? 1 : 0);
  if (nextSyllable && hasCarriedInitial(nextSyllable) && phonemes.at(-1)?.position !== 'final') {
    separateLayout.push([]);
  }
  return [joinedLayout, separateLayout].flatMap((layout) => [
    layout,
    mergeDoubledConsonants(layout),
  ]);
}

/** Returns nothing unless exactly one layout has the count of `entries`. */
function attributeByCount(
  entries: TimedScore[],
  syllables: Syllable[],
  nextSyllable: Syllable | undefined,
): [Phoneme, number][] {
  const layouts = listLayouts(syllables, nextSyllable).filter(
    ({ length }) => length === entries.length,
  );
  if (uniqWith(layouts, isEqual).length !== 1) return [];
  return layouts[0].flatMap((phonemes, index) =>
    phonemes.map((phoneme): [Phoneme, number] => [phoneme, entries[index].score]),
  );
}

function isWithin(entry: TimedScore, { startMs, durationMs }: TimedScore): boolean {
  const middleMs = entry.startMs + entry.durationMs / 2;
  return middleMs >= startMs && middleMs < startMs + durationMs;
}

/** The service repeats one score on every phoneme of some words. Only 100 then holds for each. */
function hasRepeatedScore({ phonemes }: WordAssessment): boolean {
  return (
    phonemes.length > 1 && phonemes.every(({ score }) => score === phonemes[0].score && score < 100)
  );
}

/** Falls back from the word's entry count to each syllable's, then to syllable and word scores. */
function mapWordScores(
  word: WordAssessment,
  syllables: Syllable[],
  nextSyllable: Syllable | undefined,
): [Phoneme, ServiceScore][] {
  const wordScores = attributeByCount(word.phonemes, syllables, nextSyllable);
  return syllables.flatMap((syllable, index) => {
    const syllableEntry = word.syllables.length === syllables.length ? word.syllables[index] : null;
    const phonemeScores = new Map(
      wordScores.length === 0 && syllableEntry
        ? attributeByCount(
            word.phonemes.filter((entry) => isWithin(entry, syllableEntry)),
            [syllable],
            syllables.at(index + 1) ?? nextSyllable,
          )
        : wordScores,
    );
    return syllable.phonemes.map((phoneme): [Phoneme, ServiceScore] => [
      phoneme,
      {
        score: phonemeScores.get(phoneme) ?? syllableEntry?.score ?? word.score,
        isAttributed: phonemeScores.has(phoneme) && !hasRepeatedScore(word),
        word,
      },
    ]);
  });
}

/**
 * One entry for each of `analysis.phonemes`: null where the service did not hear the word. Words are
 * located by their spelling, because the service may split the reference text differently.
 */
export function mapServiceScores(
  { syllables, phonemes }: TextAnalysis,
  words: WordAssessment[],
): (ServiceScore | null)[] {
  const spelling = syllables.map(({ written }) => written).join('');
  let endIndex = 0;
  const entries = words.flatMap((word) => {
    const wordSpelling = word.text.normalize('NFC').replace(/[^가-힣]/g, '');
    const startIndex = spelling.indexOf(wordSpelling, endIndex);
    if (wordSpelling === '' || startIndex < 0) return [];
    endIndex = startIndex + wordSpelling.length;
    return word.isOmitted
      ? []
      : mapWordScores(word, syllables.slice(startIndex, endIndex), syllables.at(endIndex));
  });
  const scores = new Map(entries);
  return phonemes.map((phoneme) => scores.get(phoneme) ?? null);
}
