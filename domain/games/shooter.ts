import type { AttemptScore } from '@ttobak/api';

import { GAME_SYLLABLES } from '../../content/games';
import { type RoundOptions, shuffleByWeakness } from './selection';
import {
  countMisses,
  createMiss,
  type GameItem,
  getVerdict,
  isMissConfirmed,
  isPassed,
  type Verdict,
} from './verdicts';

export const SHOOTER_LIFE_COUNT = 3;
const PLANES_PER_WAVE = 5;
const FIRST_APPROACH_MS = 8000;
const MIN_APPROACH_MS = 1800;
const APPROACH_RATIO_PER_WAVE = 0.75;

/** Times are on the game clock, which stops while a recording is prepared or scored. */
export interface ShooterState {
  syllables: GameItem[];
  /** One for each plane that is gone, so the length is the index of the target. */
  verdicts: Verdict[];
  /** When the target reaches the jet. */
  deadlineMs: number;
  /** How far the previous target had come, from 0 to 1. */
  previousApproachFraction: number;
  /** True after an unconfirmed miss, which restarts the target's approach once. */
  isRetry: boolean;
}

type ShooterAction =
  | { type: 'scored'; attemptScore: AttemptScore; elapsedMs: number }
  | { type: 'failed'; recordingDurationMs: number }
  | { type: 'timedOut' };

/** Counts from 0. */
export function getWaveIndex(planeIndex: number): number {
  return Math.floor(planeIndex / PLANES_PER_WAVE);
}

/** Returns the time that a plane takes to reach the jet, once it is the target. */
export function getApproachMs(planeIndex: number): number {
  const approachMs = FIRST_APPROACH_MS * APPROACH_RATIO_PER_WAVE ** getWaveIndex(planeIndex);
  return Math.max(MIN_APPROACH_MS, Math.round(approachMs));
}

export function getPlaneSyllable({ syllables }: ShooterState, planeIndex: number): GameItem {
  return syllables[planeIndex % syllables.length];
}

export function getShooterLifeCount({ verdicts }: ShooterState): number {
  return SHOOTER_LIFE_COUNT - countMisses(verdicts);
}

export function createShooterState(options: RoundOptions): ShooterState {
  const items = GAME_SYLLABLES.map((text, index) => ({
    id: `syllable-${index}`,
    text,
    translations: null,
  }));
  return {
    syllables: shuffleByWeakness(items, options),
    verdicts: [],
    deadlineMs: getApproachMs(0),
    previousApproachFraction: 0,
    isRetry: false,
  };
}

function removeTarget(state: ShooterState, verdict: Verdict, elapsedMs: number): ShooterState {
  const targetIndex = state.verdicts.length;
  return {
    ...state,
    verdicts: [...state.verdicts, verdict],
    deadlineMs: elapsedMs + getApproachMs(targetIndex + 1),
    previousApproachFraction: 1 - (state.deadlineMs - elapsedMs) / getApproachMs(targetIndex),
    isRetry: false,
  };
}

function scoreTarget(
  state: ShooterState,
  attemptScore: AttemptScore,
  elapsedMs: number,
): ShooterState {
  const targetIndex = state.verdicts.length;
  const target = getPlaneSyllable(state, targetIndex);
  const verdict = getVerdict(target, attemptScore);
  const isFinal = isPassed(verdict) || state.isRetry || isMissConfirmed(target, attemptScore);
  return isFinal
    ? removeTarget(state, verdict, elapsedMs)
    : { ...state, deadlineMs: elapsedMs + getApproachMs(targetIndex), isRetry: true };
}

export function reduceShooter(state: ShooterState, action: ShooterAction): ShooterState {
  if (getShooterLifeCount(state) === 0) return state;
  switch (action.type) {
    case 'scored':
      return scoreTarget(state, action.attemptScore, action.elapsedMs);
    case 'failed':
      return { ...state, deadlineMs: state.deadlineMs + action.recordingDurationMs };
    case 'timedOut': {
      const target = getPlaneSyllable(state, state.verdicts.length);
      const verdict = createMiss(target, { kind: 'timeout', text: target.text });
      return removeTarget(state, verdict, state.deadlineMs);
    }
  }
}
