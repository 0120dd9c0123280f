import type { Pattern } from '@ttobak/korean';
import { difference } from 'es-toolkit';

import { applyAttemptToChallenge, CHALLENGE_BONUS_XP } from './challenge';
import {
  addPatternSamples,
  graduatePatterns,
  listGraduatedPatterns,
  listSamples,
} from './diagnosis';
import type { Attempt } from './events';
import { getNewLevel } from './levels';
import type { Progress } from './progress';
import { applyAttemptToHistory, getLatestTotal } from './scoreHistory';
import { addSoundSamples } from './sounds';
import { isChallengeDone } from './streak';
import { applyAttemptToUnit } from './units';
import { applyAttemptToPlan, countDonePlanSteps } from './weeklyPlan';

const TOTAL_PER_XP = 10;

/** Each `is…Completed` flag is true only for the attempt that completed it. */
export interface AttemptOutcome {
  /** Excludes `challengeBonusXp`. */
  xp: number;
  challengeBonusXp: number;
  /** The total of the previous attempt at the same text. */
  previousTotal: number | null;
  newLevel: number | null;
  graduatedPatterns: Pattern[];
  isUnitCompleted: boolean;
  isChallengeCompleted: boolean;
  isPlanStepCompleted: boolean;
}

function awardXp(progress: Progress, { total }: Attempt): Progress {
  return { ...progress, xp: progress.xp + Math.round(total / TOTAL_PER_XP) };
}

function applyAttemptToDiagnosis(progress: Progress, attempt: Attempt): Progress {
  const samples = listSamples(attempt);
  const updated = addSoundSamples(addPatternSamples(progress, samples), samples);
  return graduatePatterns(updated, attempt.date);
}

/** Graduation reads the attempt count and the plan reads best scores, so the order matters. */
const ATTEMPT_RULES = [
  awardXp,
  applyAttemptToHistory,
  applyAttemptToDiagnosis,
  applyAttemptToUnit,
  applyAttemptToChallenge,
  applyAttemptToPlan,
];

export function applyAttempt(progress: Progress, attempt: Attempt): Progress {
  return ATTEMPT_RULES.reduce((updated, applyRule) => applyRule(updated, attempt), progress);
}

function countDoneUnits(progress: Progress): number {
  return Object.keys(progress.unitCompletionDates).length;
}

export function getAttemptOutcome(
  before: Progress,
  after: Progress,
  { item, context }: Attempt,
): AttemptOutcome {
  const isChallengeCompleted =
    context.kind === 'challenge' &&
    isChallengeDone(after, context.date) &&
    !isChallengeDone(before, context.date);
  const challengeBonusXp = isChallengeCompleted ? CHALLENGE_BONUS_XP : 0;
  return {
    xp: after.xp - before.xp - challengeBonusXp,
    challengeBonusXp,
    previousTotal: getLatestTotal(before, item.text),
    newLevel: getNewLevel(before.xp, after.xp),
    graduatedPatterns: difference(listGraduatedPatterns(after), listGraduatedPatterns(before)),
    isUnitCompleted: countDoneUnits(after) > countDoneUnits(before),
    isChallengeCompleted,
    isPlanStepCompleted:
      countDonePlanSteps(after.weeklyPlan) > countDonePlanSteps(before.weeklyPlan),
  };
}
