import { getInitialIpa, getIpa } from './ipa';
import { composeSyllable, isHangulSyllable, SILENT_INITIAL } from './jamo';
import { normalizeText } from './normalizeText';
import { spellNumbers } from './numbers/spellNumbers';
import { getPatternTags } from './patternTags';
import { formatPronunciation, pronounceSyllables, type SpokenSyllable } from './pronounce';
import type {
  AppliedRule,
  Phoneme,
  PhonemePosition,
  Syllable,
  TextAnalysis,
  Word,
  WordSegment,
} from './types';
import { listVariants } from './variants/listVariants';

/** `text` and `reading` have the same spaces, so their words correspond by index. */
function createWords(text: string, reading: string): Word[] {
  if (text === '') return [];
  const typedWords = text.split(' ');
  let syllableCount = 0;
  return reading.split(' ').map((wordReading, wordIndex) => ({
    text: typedWords[wordIndex],
    reading: wordReading,
    segments: (wordReading.match(/[가-힣]|[^가-힣]+/g) ?? []).map((segment): WordSegment =>
      isHangulSyllable(segment)
        ? { kind: 'syllable', syllableIndex: syllableCount++ }
        : { kind: 'unscored', text: segment },
    ),
  }));
}

function createPhonemes(syllables: SpokenSyllable[], syllableIndex: number): Phoneme[] {
  const syllable = syllables[syllableIndex];
  const isAfterPause = syllable.written.separator === 'pause';
  const previousFinal = isAfterPause ? undefined : syllables[syllableIndex - 1].final;
  const positions: PhonemePosition[] = ['medial'];
  if (syllable.initial !== SILENT_INITIAL) positions.unshift('initial');
  if (syllable.final !== '') positions.push('final');
  return positions.map((position) => {
    const jamo = syllable[position];
    const ipa =
      position === 'initial' ? getInitialIpa(syllable, previousFinal) : getIpa(jamo, position);
    return { jamo, ipa, position, patternTags: getPatternTags(jamo, position), syllableIndex };
  });
}

/** The rules that changed the vowel of `syllable` or the boundary after it. */
function listAppliedRules(
  syllable: SpokenSyllable,
  index: number,
  syllables: SpokenSyllable[],
): AppliedRule[] {
  const { written } = syllable;
  const appliedRules: AppliedRule[] = [];
  if (syllable.medial !== written.medial) {
    appliedRules.push({
      id: 'vowelSimplification',
      syllableIndexes: [index],
      fromJamo: written.medial,
      toJamo: syllable.medial,
      triggerJamo: syllable.initial,
    });
  }
  let before = { final: written.final, initial: syllables.at(index + 1)?.written.initial ?? '' };
  for (const { final, initial, ...description } of syllable.changes) {
    const syllableIndexes = [];
    if (final !== before.final) syllableIndexes.push(index);
    if (initial !== before.initial) syllableIndexes.push(index + 1);
    appliedRules.push({ ...description, syllableIndexes });
    before = { final, initial };
  }
  return appliedRules;
}

export function analyzeText(input: string): TextAnalysis {
  const text = normalizeText(input);
  const reading = spellNumbers(text);
  const spokenSyllables = pronounceSyllables(reading);
  const words = createWords(text, reading);
  const wordIndexes = words.flatMap(({ segments }, wordIndex) =>
    segments.filter(({ kind }) => kind === 'syllable').map(() => wordIndex),
  );
  const syllables = spokenSyllables.map((syllable, index): Syllable => ({
    written: syllable.written.character,
    spoken: composeSyllable(syllable),
    phonemes: createPhonemes(spokenSyllables, index),
    wordIndex: wordIndexes[index],
  }));
  return {
    text,
    reading,
    pronunciation: formatPronunciation(reading, spokenSyllables),
    words,
    syllables,
    phonemes: syllables.flatMap(({ phonemes }) => phonemes),
    variants: listVariants(spokenSyllables),
    appliedRules: spokenSyllables.flatMap(listAppliedRules),
  };
}
