import type { Sentence } from '@ttobak/api';
import { PATTERNS, type Pattern } from '@ttobak/korean';
import { addDays, format } from 'date-fns';
import { mean, range, sum, uniqBy } from 'es-toolkit';

import { FALLBACK_SENTENCES } from '../../content/challengeSentences';
import { UNITS } from '../../content/units';
import { generateDailySentences } from '../../functions/src/dailySentences';
import { buildCandidates } from '../../functions/src/dailySentences/candidates';
import {
  countSounds,
  getDensity,
  isRichIn,
  type SoundCounts,
} from '../../functions/src/dailySentences/density';
import type { Measurement } from '../report';

const START_DATE = new Date(2027, 0, 1);
const DAY_COUNT = 60;
const EXCLUSION_DAY_COUNT = 14;
const MIN_SENTENCE_COUNT = 1500;
const MIN_RICH_SENTENCE_COUNT = 100;
const MIN_DENSITY_RATIO = 2;

interface Learner {
  patterns: Pattern[];
  dailySets: Sentence[][];
}

function listRecentIds(dailySets: Sentence[][]): string[] {
  return dailySets.slice(-EXCLUSION_DAY_COUNT).flatMap((set) => set.map(({ id }) => id));
}

/** The learner keeps the same two weak patterns throughout, which uses up the richest sentences. */
function simulateLearner(patterns: Pattern[], learnerIndex: number): Learner {
  const installId = `00000000-0000-4000-8000-${String(learnerIndex).padStart(12, '0')}`;
  const dailySets: Sentence[][] = [];
  for (const dayIndex of range(DAY_COUNT)) {
    const { sentences } = generateDailySentences({
      patterns,
      date: format(addDays(START_DATE, dayIndex), 'yyyy-MM-dd'),
      excludedSentenceIds: listRecentIds(dailySets),
      installId,
    });
    dailySets.push(sentences);
  }
  return { patterns, dailySets };
}

function measureCandidates(): Measurement[] {
  const candidates = uniqBy(buildCandidates(), ({ text }) => text);
  const measureCount = (name: string, count: number, minimum: number): Measurement => ({
    name,
    value: String(count),
    target: { description: `at least ${minimum}`, isMet: count >= minimum },
  });
  return [
    measureCount('Distinct sentences', candidates.length, MIN_SENTENCE_COUNT),
    ...PATTERNS.map((pattern) =>
      measureCount(
        `Sentences rich in ${pattern}`,
        candidates.filter((candidate) => isRichIn(candidate.getSoundCounts(), pattern)).length,
        MIN_RICH_SENTENCE_COUNT,
      ),
    ),
  ];
}

function measureDensity(
  pattern: Pattern,
  learners: Learner[],
  bundledSentences: SoundCounts[],
): Measurement {
  const baseline = getDensity(bundledSentences, pattern);
  const ratios = learners
    .filter(({ patterns }) => patterns.includes(pattern))
    .flatMap(({ dailySets }) => dailySets)
    .map((set) => set.map(({ text }) => countSounds(text)))
    .map((set) => getDensity(set, pattern) / baseline);
  const lowestRatio = Math.min(...ratios);
  const isInMostSyllables = baseline > 0.5;
  return {
    name: `Density of ${pattern} against bundled sentences (${baseline.toFixed(3)} a syllable)`,
    value: `mean ${mean(ratios).toFixed(2)}x, lowest ${lowestRatio.toFixed(2)}x of ${ratios.length} sets`,
    target: isInMostSyllables
      ? undefined
      : {
          description: `at least ${MIN_DENSITY_RATIO}x in every set`,
          isMet: lowestRatio >= MIN_DENSITY_RATIO,
        },
  };
}

function measureRepeats(learners: Learner[]): Measurement {
  const repeatCounts = learners.flatMap(({ dailySets }) =>
    dailySets.map((set, dayIndex) => {
      const recentIds = listRecentIds(dailySets.slice(0, dayIndex));
      return set.filter(({ id }) => recentIds.includes(id)).length;
    }),
  );
  return {
    name: `Sentences repeated within ${EXCLUSION_DAY_COUNT} days`,
    value: `${sum(repeatCounts)} in ${repeatCounts.length} sets`,
    target: { description: 'none', isMet: sum(repeatCounts) === 0 },
  };
}

/** Simulates one learner for each pair of patterns. Needs no data directory. */
export function evaluateDailySentences(): Measurement[] {
  const bundledSentences = [
    ...UNITS.flatMap(({ items }) => items),
    ...Object.values(FALLBACK_SENTENCES).flat(),
  ]
    .filter(({ text }) => /[.?!]$/.test(text))
    .map(({ text }) => countSounds(text));
  const patternPairs = PATTERNS.flatMap((first, index) =>
    PATTERNS.slice(index + 1).map((second) => [first, second]),
  );
  const learners = patternPairs.map(simulateLearner);
  return [
    ...measureCandidates(),
    ...PATTERNS.map((pattern) => measureDensity(pattern, learners, bundledSentences)),
    measureRepeats(learners),
  ];
}
