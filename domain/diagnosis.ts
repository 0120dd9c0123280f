import type { Language, PhonemeScore } from '@ttobak/api';
import { type Pattern, PATTERNS } from '@ttobak/korean';
import { mean, partition, sortBy, takeRight } from 'es-toolkit';

import type { Attempt } from './events';
import type { Progress } from './progress';

export const DIAGNOSIS_ATTEMPT_COUNT = 20;
const MIN_SAMPLE_COUNT = 10;
const RETAINED_SAMPLE_COUNT = 200;
const WEAK_PATTERN_COUNT = 3;
const GRADUATION_SAMPLE_COUNT = 10;
const GRADUATION_SCORE = 85;

/** Model-written from studies of learner errors. `ko` has the errors that all learners share. */
const TYPICAL_WEAK_PATTERNS: Record<Language, Pattern[]> = {
  ko: ['tense', 'final', 'aspirated'],
  en: ['tense', 'vowel', 'rl'],
  'zh-Hans': ['final', 'rl', 'tense'],
  ja: ['final', 'vowel', 'aspirated'],
  vi: ['rl', 'aspirated', 'final'],
};

export interface PatternStat {
  pattern: Pattern;
  /** The number of samples that `meanScore` covers. */
  sampleCount: number;
  /** 0 when `sampleCount` is 0. */
  meanScore: number;
  graduatedAt: string | null;
}

export type Diagnosis =
  | { status: 'needsAttempts'; remainingAttemptCount: number }
  | { status: 'needsSamples'; neededPatterns: Pattern[] }
  | { status: 'ready'; weakestStats: PatternStat[] };

export interface WeakPatterns {
  /** Three patterns, weakest first. */
  patterns: Pattern[];
  /** True when `patterns` are typical of the native language, and not diagnosed. */
  isTypical: boolean;
}

export function getPatternStat(progress: Progress, pattern: Pattern): PatternStat {
  const scores = progress.patternScores[pattern] ?? [];
  return {
    pattern,
    sampleCount: scores.length,
    meanScore: scores.length > 0 ? mean(scores) : 0,
    graduatedAt: progress.graduationDates[pattern] ?? null,
  };
}

/** Returns all seven, weakest first, with ties in enum order and unsampled patterns last. */
export function getPatternStats(progress: Progress): PatternStat[] {
  const stats = PATTERNS.map((pattern) => getPatternStat(progress, pattern));
  return sortBy(stats, [({ sampleCount }) => sampleCount === 0, 'meanScore']);
}

export function getDiagnosis(progress: Progress): Diagnosis {
  const remainingAttemptCount = DIAGNOSIS_ATTEMPT_COUNT - progress.attemptCount;
  if (remainingAttemptCount > 0) return { status: 'needsAttempts', remainingAttemptCount };
  const [rankedStats, unrankedStats] = partition(
    getPatternStats(progress),
    ({ sampleCount }) => sampleCount >= MIN_SAMPLE_COUNT,
  );
  return rankedStats.length >= WEAK_PATTERN_COUNT
    ? { status: 'ready', weakestStats: rankedStats.slice(0, WEAK_PATTERN_COUNT) }
    : { status: 'needsSamples', neededPatterns: unrankedStats.map(({ pattern }) => pattern) };
}

/** Returns null before diagnosis. */
export function getDiagnosedPatterns(progress: Progress): Pattern[] | null {
  const diagnosis = getDiagnosis(progress);
  return diagnosis.status === 'ready' ? diagnosis.weakestStats.map(({ pattern }) => pattern) : null;
}

export function getWeakPatterns(progress: Progress, nativeLang: Language): WeakPatterns {
  const patterns = getDiagnosedPatterns(progress);
  return { patterns: patterns ?? TYPICAL_WEAK_PATTERNS[nativeLang], isTypical: patterns === null };
}

export function listGraduatedPatterns(progress: Progress): Pattern[] {
  return PATTERNS.filter((pattern) => pattern in progress.graduationDates);
}

/** A score for a whole word, such as the 0 of an unread one, is no evidence about one sound. */
export function listSamples({ phonemes }: Attempt): PhonemeScore[] {
  return phonemes.filter(({ isAttributed }) => isAttributed);
}

export function addPatternSamples(progress: Progress, samples: PhonemeScore[]): Progress {
  const patternScores = { ...progress.patternScores };
  for (const pattern of PATTERNS) {
    const scores = samples
      .filter(({ patternTags }) => patternTags.includes(pattern))
      .map(({ score }) => score);
    const previousScores = patternScores[pattern] ?? [];
    patternScores[pattern] = takeRight([...previousScores, ...scores], RETAINED_SAMPLE_COUNT);
  }
  return { ...progress, patternScores };
}

export function graduatePatterns(progress: Progress, date: string): Progress {
  if (progress.attemptCount < DIAGNOSIS_ATTEMPT_COUNT) return progress;
  const graduationDates = { ...progress.graduationDates };
  for (const pattern of PATTERNS) {
    const scores = takeRight(progress.patternScores[pattern] ?? [], GRADUATION_SAMPLE_COUNT);
    if (scores.length === GRADUATION_SAMPLE_COUNT && mean(scores) >= GRADUATION_SCORE) {
      graduationDates[pattern] ??= date;
    }
  }
  return { ...progress, graduationDates };
}
