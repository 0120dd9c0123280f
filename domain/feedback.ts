import { type AttemptScore, MAX_TENSE_VOICE_ONSET_TIME_MS, type PhonemeScore } from '@ttobak/api';
import {
  composeSyllable,
  decomposeSyllable,
  FINALS,
  INITIALS,
  MEDIALS,
  SILENT_INITIAL,
  type Syllable,
  type TextAnalysis,
} from '@ttobak/korean';
import { meanBy, minBy } from 'es-toolkit';

import { getScoreBand } from '../constants/scoreBands';

const SPOKEN_JAMO = { initial: INITIALS, medial: MEDIALS, final: FINALS };

export interface SoundFeedback {
  kind: 'sound';
  phoneme: PhonemeScore;
  /** Null when the evidence does not say what was spoken instead. */
  heardText: string | null;
  expectedText: string;
}

/** The one thing that the learner should work on next. */
export type Feedback =
  | SoundFeedback
  | { kind: 'unreadWord' | 'unclearWord'; word: string }
  | { kind: 'fluency' | 'none' };

/** An added vowel takes the final as its initial (밥 as 바브); an added consonant is a final. */
function applyInsertion(
  syllable: string,
  { position }: PhonemeScore,
  addedJamo: string,
): string | null {
  const parts = decomposeSyllable(syllable);
  if (!MEDIALS.includes(addedJamo)) {
    const isAddedFinal = position === 'medial' && parts.final === '' && FINALS.includes(addedJamo);
    return isAddedFinal ? composeSyllable({ ...parts, final: addedJamo }) : null;
  }
  if (position !== 'final') return null;
  const addedSyllable = composeSyllable({ initial: parts.final, medial: addedJamo, final: '' });
  const isFinalMoved = INITIALS.includes(parts.final);
  return (isFinalMoved ? composeSyllable({ ...parts, final: '' }) : syllable) + addedSyllable;
}

function getHeardText(syllable: string, phoneme: PhonemeScore): string | null {
  const { position, errorType, recognizedJamo } = phoneme;
  const parts = decomposeSyllable(syllable);
  if (errorType === 'omission' && position !== 'medial') {
    return composeSyllable({ ...parts, [position]: position === 'final' ? '' : SILENT_INITIAL });
  }
  if (recognizedJamo === null) return null;
  if (errorType === 'insertion') return applyInsertion(syllable, phoneme, recognizedJamo);
  const isSubstituted =
    errorType === 'substitution' && SPOKEN_JAMO[position].includes(recognizedJamo);
  return isSubstituted ? composeSyllable({ ...parts, [position]: recognizedJamo }) : null;
}

export function getMeanScore(phonemes: PhonemeScore[]): number {
  return Math.round(meanBy(phonemes, ({ score }) => score));
}

export function getSyllablePhonemes(
  { phonemes }: AttemptScore,
  syllableIndex: number,
): PhonemeScore[] {
  return phonemes.filter((phoneme) => phoneme.syllableIndex === syllableIndex);
}

export function isPhonemeWrong({ isAttributed, errorType, score }: PhonemeScore): boolean {
  return isAttributed && (errorType !== 'none' || getScoreBand(score) === 'error');
}

export function hasFailedBefore(
  { syllableIndex, position }: PhonemeScore,
  earlierScores: AttemptScore[],
): boolean {
  return earlierScores
    .flatMap((score) => getSyllablePhonemes(score, syllableIndex))
    .some((phoneme) => phoneme.position === position && isPhonemeWrong(phoneme));
}

/** `borderline` is outside the expected zone, but not clearly enough for the scorer to object. */
export function getAspirationVerdict(
  phoneme: PhonemeScore,
  voiceOnsetTimeMs: number,
): 'correct' | 'borderline' | 'tooLong' | 'tooShort' {
  const isTenseExpected = phoneme.patternTags.includes('tense');
  const isTenseMeasured = voiceOnsetTimeMs <= MAX_TENSE_VOICE_ONSET_TIME_MS;
  if (isTenseMeasured === isTenseExpected) return 'correct';
  if (!isPhonemeWrong(phoneme)) return 'borderline';
  return isTenseExpected ? 'tooLong' : 'tooShort';
}

/** False when the server, which can be of another version, pronounced the text differently. */
function isExpectedPhoneme(
  syllables: Syllable[],
  { syllableIndex, position, jamo }: PhonemeScore,
): boolean {
  const phonemes = syllables.at(syllableIndex)?.phonemes ?? [];
  return phonemes.some((phoneme) => phoneme.position === position && phoneme.jamo === jamo);
}

/** Unlike `isPhonemeWrong`, also counts an error that concerns the whole word. */
export function isWordWrong(phonemes: PhonemeScore[]): boolean {
  const hasError = phonemes.some(({ errorType }) => errorType !== 'none');
  return hasError || getScoreBand(getMeanScore(phonemes)) === 'error';
}

/** In order of priority: an unread word, a wrong sound, an unclear word, then fluency. */
export function getFeedback(
  { words, syllables }: TextAnalysis,
  attemptScore: AttemptScore,
): Feedback {
  const scoredWords = words
    .map(({ reading }, wordIndex) => ({
      word: reading,
      phonemes: attemptScore.phonemes.filter(
        ({ syllableIndex }) => syllables.at(syllableIndex)?.wordIndex === wordIndex,
      ),
    }))
    .filter(({ phonemes }) => phonemes.length > 0);

  const unreadWord = scoredWords.find(({ phonemes }) =>
    phonemes.every(({ errorType }) => errorType === 'omission'),
  );
  if (unreadWord) return { kind: 'unreadWord', word: unreadWord.word };

  const wrongPhonemes = attemptScore.phonemes.filter(
    (phoneme) => isPhonemeWrong(phoneme) && isExpectedPhoneme(syllables, phoneme),
  );
  const phoneme = minBy(wrongPhonemes, ({ score }) => score);
  if (phoneme) {
    const expectedText = syllables[phoneme.syllableIndex].spoken;
    return { kind: 'sound', phoneme, expectedText, heardText: getHeardText(expectedText, phoneme) };
  }

  const wrongWords = scoredWords.filter(({ phonemes }) => isWordWrong(phonemes));
  const lowestWord = minBy(wrongWords, ({ phonemes }) => getMeanScore(phonemes));
  if (lowestWord) return { kind: 'unclearWord', word: lowestWord.word };

  return { kind: getScoreBand(attemptScore.fluency) === 'error' ? 'fluency' : 'none' };
}
