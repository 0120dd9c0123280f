import type { Measurement } from '../../report';

type RateTarget = { minPercentage: number } | { maxPercentage: number };

/** The percentage of `outcomes` that are true. */
export function measureRate(name: string, outcomes: boolean[], target?: RateTarget): Measurement {
  const trueCount = outcomes.filter(Boolean).length;
  const percentage = (100 * trueCount) / outcomes.length;
  const value = `${percentage.toFixed(1)}% (${trueCount} of ${outcomes.length})`;
  if (!target) return { name, value };
  return {
    name,
    value,
    target:
      'minPercentage' in target
        ? {
            description: `at least ${target.minPercentage}%`,
            isMet: percentage >= target.minPercentage,
          }
        : {
            description: `at most ${target.maxPercentage}%`,
            isMet: percentage <= target.maxPercentage,
          },
  };
}
