import type { AttemptScore, PhonemeScore } from '@ttobak/api';
import type { TextAnalysis } from '@ttobak/korean';
import { meanBy } from 'es-toolkit';

import type { Recording, SpeechSegment } from '../audio/speechSegments';
import type { SpeechAssessment } from '../speech';
import { compareTranscript } from './compareTranscript';
import { getFluency } from './fluency';
import { listReplacements, type Replacement } from './replacements';
import { scorePhoneme } from './scorePhoneme';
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
  replacements: Replacement[],
): (ServiceScore | null)[] {
  const isVariable = (index: number): boolean =>
    replacements.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex);
  const fixedScores = scores
    .filter((_, index) => !isVariable(index))
    .filter((score) => score !== null);
  return scores.map((service, index) => {
    if (!service || !isVariable(index) || service.score >= 85) return service;
    const wordScore = meanBy(
      fixedScores.filter(({ word }) => word === service.word),
      ({ score }) => score,
    );
    return wordScore > service.score
      ? { ...service, score: wordScore, isAttributed: false }
      : service;
  });
}

export function scorePhonemes({
  analysis,
  assessment,
  recording,
  isSoundLesson,
}: AssessedAttempt): PhonemeScore[] {
  const replacements = listReplacements(analysis, isSoundLesson);
  const serviceScores = excuseVariablePhonemes(
    mapServiceScores(analysis, assessment.words),
    replacements,
  );
  const findings = compareTranscript(analysis, assessment.transcript ?? '', replacements);
  const voiceOnsetTimes = measurePhraseInitialStops(recording, analysis.phonemes, serviceScores);

  return analysis.phonemes.map((phoneme, index) => {
    const voiceOnsetTimeMs = voiceOnsetTimes.get(index);
    const verdict = scorePhoneme(phoneme.jamo, {
      service: serviceScores[index],
      finding: findings?.[index] ?? null,
      voiceOnsetTimeMs,
      isLoneSyllable: analysis.syllables.length === 1,
    });
    // A callable function encodes an undefined field as null, which the response schema rejects.
    return { ...phoneme, ...verdict, ...(voiceOnsetTimeMs !== undefined && { voiceOnsetTimeMs }) };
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
  const total = Math.round(0.5 * accuracy + 0.3 * fluency + 0.2 * completeness);
  return { total, accuracy, fluency, completeness };
}
