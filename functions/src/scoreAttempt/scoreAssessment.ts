import { type AttemptScore, getTotalScore, type PhonemeScore } from '@ttobak/api';
import type { TextAnalysis } from '@ttobak/korean';
import { compact, meanBy, range } from 'es-toolkit';

import type { Recording, SpeechSegment } from '../audio/speechSegments';
import type { SpeechAssessment } from '../speech';
import { compareTranscript } from './compareTranscript';
import { getFluency } from './fluency';
import { listReplacements } from './replacements';
import { MIN_GOOD_SERVICE_SCORE, scorePhoneme } from './scorePhoneme';
import { mapServiceScores, type ServiceScore } from './serviceScores';
import { measurePhraseInitialStops } from './stops';

interface AssessedAttempt {
  analysis: TextAnalysis;
  assessment: SpeechAssessment;
  /** The audio that `assessment` refers to. */
  recording: Recording;
  isSoundLesson: boolean;
}

/**
 * The service knows one pronunciation, so its low score for a phoneme that has an accepted variant
 * may only mean that the variant was used. That phoneme gets the score of the rest of its word.
 */
function excuseVariablePhonemes(
  scores: (ServiceScore | null)[],
  variableIndexes: Set<number>,
): (ServiceScore | null)[] {
  const fixedScores = compact(scores.filter((_, index) => !variableIndexes.has(index)));
  return scores.map((service, index) => {
    if (!service || !variableIndexes.has(index) || service.score >= MIN_GOOD_SERVICE_SCORE)
      return service;
    const otherScores = fixedScores.filter(({ word }) => word === service.word);
    const score = meanBy(otherScores, (other) => other.score);
    return score > service.score ? { ...service, score, isAttributed: false } : service;
  });
}

/** Gathers the evidence about each expected phoneme and scores it. */
export function scorePhonemes({
  analysis,
  assessment,
  recording,
  isSoundLesson,
}: AssessedAttempt): PhonemeScore[] {
  const replacements = listReplacements(analysis, isSoundLesson);
  const variableIndexes = new Set(
    replacements.flatMap(({ startIndex, endIndex }) => range(startIndex, endIndex)),
  );
  const serviceScores = excuseVariablePhonemes(
    mapServiceScores(analysis, assessment.words),
    variableIndexes,
  );
  const findings = compareTranscript(analysis, assessment.transcript ?? '', replacements);
  const stops = measurePhraseInitialStops(
    recording,
    analysis.phonemes,
    serviceScores.map((service) => service?.word),
  );

  return analysis.phonemes.map((phoneme, index) => {
    // A stop that is tense only because of the word before it, as in 할 것, is lax after a pause.
    const stop = variableIndexes.has(index) ? null : (stops.get(index) ?? null);
    const verdict = scorePhoneme(phoneme.jamo, {
      service: serviceScores[index],
      finding: findings?.[index] ?? null,
      stop,
      isLoneSyllable: analysis.syllables.length === 1,
    });
    // A callable function encodes an undefined field as null, which the response schema rejects.
    return { ...phoneme, ...verdict, ...(stop && { voiceOnsetTimeMs: stop.voiceOnsetTimeMs }) };
  });
}

export function summarizeScores(
  phonemes: PhonemeScore[],
  segments: SpeechSegment[],
): Omit<AttemptScore, 'phonemes' | 'recognizedText'> {
  const spokenPhonemes = phonemes.filter(({ errorType }) => errorType !== 'omission');
  if (spokenPhonemes.length === 0) return { total: 0, accuracy: 0, fluency: 0, completeness: 0 };

  const spokenSyllableCount = spokenPhonemes.filter(({ position }) => position === 'medial').length;
  const accuracy = Math.round(meanBy(spokenPhonemes, ({ score }) => score));
  const fluency = getFluency(segments, spokenSyllableCount);
  const completeness = Math.round((100 * spokenPhonemes.length) / phonemes.length);
  const total = getTotalScore({ accuracy, fluency, completeness });
  return { total, accuracy, fluency, completeness };
}
