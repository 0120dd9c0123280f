import type { PhonemeScore } from '@ttobak/api';
import type { Pattern, PhonemePosition } from '@ttobak/korean';
import { mean, orderBy, partition, sortBy, takeRight } from 'es-toolkit';

import type { Progress, SoundRecord } from './progress';

const RETAINED_SCORE_COUNT = 20;
const MIN_SAMPLE_COUNT = 3;
const LISTED_ENTRY_COUNT = 5;
const CONFUSION_ERROR_TYPES: PhonemeScore['errorType'][] = [
  'substitution',
  'omission',
  'insertion',
];

export interface SoundStat {
  jamo: string;
  position: PhonemePosition;
  sampleCount: number;
  meanScore: number;
}

export type Confusion = Pick<SoundRecord, 'jamo' | 'position'> & SoundRecord['errors'][number];

function countError(errors: SoundRecord['errors'], sample: PhonemeScore): SoundRecord['errors'] {
  const { errorType, recognizedJamo } = sample;
  if (!CONFUSION_ERROR_TYPES.includes(errorType)) return errors;
  const [matches, otherErrors] = partition(
    errors,
    (error) => error.errorType === errorType && error.recognizedJamo === recognizedJamo,
  );
  return [...otherErrors, { errorType, recognizedJamo, count: (matches.at(0)?.count ?? 0) + 1 }];
}

export function addSoundSamples(progress: Progress, samples: PhonemeScore[]): Progress {
  const sounds = { ...progress.sounds };
  for (const sample of samples.filter(({ patternTags }) => patternTags.length > 0)) {
    const { jamo, position, patternTags, score } = sample;
    const key = `${position}:${jamo}`;
    const { recentScores, errors } = sounds[key] ?? { recentScores: [], errors: [] };
    sounds[key] = {
      jamo,
      position,
      patternTags,
      recentScores: takeRight([...recentScores, score], RETAINED_SCORE_COUNT),
      errors: countError(errors, sample),
    };
  }
  return { ...progress, sounds };
}

function listSounds(progress: Progress, pattern: Pattern): SoundRecord[] {
  return Object.values(progress.sounds).filter(({ patternTags }) => patternTags.includes(pattern));
}

/** Weakest first. */
export function getWeakestSounds(progress: Progress, pattern: Pattern): SoundStat[] {
  const stats = listSounds(progress, pattern)
    .filter(({ recentScores }) => recentScores.length >= MIN_SAMPLE_COUNT)
    .map(({ jamo, position, recentScores }) => ({
      jamo,
      position,
      sampleCount: recentScores.length,
      meanScore: mean(recentScores),
    }));
  return sortBy(stats, ['meanScore']).slice(0, LISTED_ENTRY_COUNT);
}

/** Returns substitutions, omissions and insertions, most frequent first. */
export function getCommonConfusions(progress: Progress, pattern: Pattern): Confusion[] {
  const confusions = listSounds(progress, pattern).flatMap(({ jamo, position, errors }) =>
    errors.map((error) => ({ jamo, position, ...error })),
  );
  return orderBy(confusions, ['count'], ['desc']).slice(0, LISTED_ENTRY_COUNT);
}
