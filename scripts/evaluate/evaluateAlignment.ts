import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhonemeScore } from '@ttobak/api';
import { analyzeText, type TextAnalysis, type Variant } from '@ttobak/korean';
import { isEqual, range } from 'es-toolkit';

import { scorePhonemes } from '../../functions/src/scoreAttempt/scoreAssessment';
import type { Measurement } from '../report';
import {
  ACCEPTED_VARIANT_EXAMPLES,
  getExpectedTags,
  LEARNER_ERRORS,
  type LearnerError,
} from './scoring/learnerErrors';
import { measureRate } from './scoring/rates';
import { simulateWords } from './scoring/simulation';

const SENTENCE_COUNT = 1000;

interface Injection {
  analysis: TextAnalysis;
  error: LearnerError;
  phonemeIndex: number;
  /** One entry for each syllable of `analysis`, as spoken with the error. */
  spoken: string[];
}

async function loadSentences(dataDirectory: string): Promise<TextAnalysis[]> {
  const text = await readFile(path.join(dataDirectory, 'pronunciation', 'sentences.txt'), 'utf8');
  const lines = text.split('\n').filter((line) => /[가-힣]/.test(line));
  return range(SENTENCE_COUNT).map((index) =>
    analyzeText(lines[Math.floor((index * lines.length) / SENTENCE_COUNT)]),
  );
}

function listSpokenSyllables({ syllables }: TextAnalysis): string[] {
  return syllables.map(({ spoken }) => spoken);
}

function applyVariant(analysis: TextAnalysis, { startSyllableIndex, spoken }: Variant): string[] {
  return listSpokenSyllables(analysis).toSpliced(startSyllableIndex, spoken.length, ...spoken);
}

function listAcceptedForms(analysis: TextAnalysis): string[] {
  const variantForms = analysis.variants.map((variant) => applyVariant(analysis, variant));
  return [listSpokenSyllables(analysis), ...variantForms].map((form) => form.join(''));
}

/** The reading of `analysis` with its syllables replaced by `spoken`. */
function spellTranscript({ reading }: TextAnalysis, spoken: string[]): string {
  let index = 0;
  return reading.replace(/[가-힣]/g, () => spoken[index++]);
}

function scoreTranscript(analysis: TextAnalysis, transcript: string): PhonemeScore[] {
  return scorePhonemes({
    analysis,
    assessment: { words: simulateWords(analysis), transcript },
    recording: { samples: new Float32Array(), segments: [] },
    isSoundLesson: false,
  });
}

/** Makes each error once in the sentence, except where the result is an accepted variant. */
function listInjections(analysis: TextAnalysis, sentenceIndex: number): Injection[] {
  const acceptedForms = listAcceptedForms(analysis);
  return LEARNER_ERRORS.flatMap((error) => {
    const candidates = analysis.phonemes.flatMap(
      ({ jamo, position, syllableIndex }, phonemeIndex) => {
        if (jamo !== error.jamo || position !== error.position) return [];
        const spoken = error.inject(listSpokenSyllables(analysis), syllableIndex);
        return spoken && !acceptedForms.includes(spoken.join(''))
          ? { analysis, error, phonemeIndex, spoken }
          : [];
      },
    );
    return candidates.at(sentenceIndex % candidates.length) ?? [];
  });
}

/** True when sound changes restore an accepted form, as when 학교 is read as spelled. */
function isHiddenBySpelling({ analysis, spoken }: Injection): boolean {
  const pronounced = listSpokenSyllables(analyzeText(spellTranscript(analysis, spoken)));
  return listAcceptedForms(analysis).includes(pronounced.join(''));
}

function isLocated({ analysis, error, phonemeIndex }: Injection, transcript: string): boolean {
  const phonemes = scoreTranscript(analysis, transcript);
  const target = phonemes[phonemeIndex];
  return (
    target.isAttributed &&
    target.errorType !== 'none' &&
    isEqual(target.patternTags, getExpectedTags(error)) &&
    phonemes.every((phoneme) => phoneme === target || phoneme.score > target.score)
  );
}

function isUnpenalized(analysis: TextAnalysis, transcript: string): boolean {
  const serviceOnlyPhonemes = scoreTranscript(analysis, '');
  return scoreTranscript(analysis, transcript).every(
    ({ errorType, score }, index) =>
      errorType === 'none' && score >= serviceOnlyPhonemes[index].score,
  );
}

function evaluateErrors(sentences: TextAnalysis[]): Measurement[] {
  const allInjections = sentences.flatMap(listInjections);
  const injections = allInjections.filter((injection) => !isHiddenBySpelling(injection));
  const outcomes = injections.map((injection) =>
    isLocated(injection, spellTranscript(injection.analysis, injection.spoken)),
  );
  const outcomesByKind = Map.groupBy(outcomes, (_, index) => injections[index].error.kind);
  return [
    measureRate(
      `Simulated errors of ${LEARNER_ERRORS.length} types with the single lowest score and the right tags`,
      outcomes,
      { minPercentage: 99 },
    ),
    ...[...outcomesByKind].map(([kind, kindOutcomes]) =>
      measureRate(`Of these, ${kind}s`, kindOutcomes),
    ),
    {
      name: 'Simulated errors left out, because their spelling reads as correct',
      value: `${allInjections.length - injections.length} of ${allInjections.length}`,
    },
    measureRate(
      'Simulated errors caught without audio when the transcript is auto-corrected',
      injections.map((injection) => isLocated(injection, injection.analysis.reading)),
    ),
  ];
}

function evaluateVariants(sentences: TextAnalysis[]): Measurement[] {
  const target = { minPercentage: 100 };
  const variantOutcomes = sentences.flatMap((analysis) =>
    analysis.variants.map((variant) =>
      isUnpenalized(analysis, spellTranscript(analysis, applyVariant(analysis, variant))),
    ),
  );
  const exampleOutcomes = ACCEPTED_VARIANT_EXAMPLES.map(([text, transcript]) =>
    isUnpenalized(analyzeText(text), transcript),
  );
  const spacingOutcomes = sentences.map((analysis) =>
    isUnpenalized(analysis, analysis.reading.replace(/[^가-힣]/g, '')),
  );
  return [
    measureRate(
      'Simulated accepted variants in sentences without a penalty',
      variantOutcomes,
      target,
    ),
    measureRate(
      'Examples of each kind of accepted variant without a penalty',
      exampleOutcomes,
      target,
    ),
    measureRate(
      'Correct transcripts without spaces or punctuation, without a penalty',
      spacingOutcomes,
      target,
    ),
  ];
}

/**
 * Tests the alignment, not the product's accuracy: every error and variant is injected into a
 * transcript, and the service's scores are simulated at 88 to 98.
 */
export async function evaluateAlignment(dataDirectory: string): Promise<Measurement[]> {
  const sentences = await loadSentences(dataDirectory);
  return [...evaluateErrors(sentences), ...evaluateVariants(sentences)];
}
