import { orderBy } from 'es-toolkit';

import type { GamePlay, GameResult } from './events';
import { getNewLevel } from './levels';
import type { Progress, TwisterRun } from './progress';

const MAX_GAME_XP = 50;
const SCORE_PER_XP = 20;
const FLUENCY_PER_XP = 5;
const RANKED_RUN_COUNT = 5;

export interface GameOutcome {
  xp: number;
  /** For the tongue twister, true when the run ranks first for its twister. */
  isPersonalBest: boolean;
  /** From 1. Null for other games, a failed run and a run below the ranked ones. */
  twisterRank: number | null;
  newLevel: number | null;
}

function getTotals(result: GameResult): { score: number; passedCount: number } {
  if (result.game !== 'twister') return result;
  return result.isPassed ? { score: result.fluency, passedCount: 1 } : { score: 0, passedCount: 0 };
}

function getGameXp(result: GameResult): number {
  const divisor = result.game === 'twister' ? FLUENCY_PER_XP : SCORE_PER_XP;
  return Math.min(MAX_GAME_XP, Math.round(getTotals(result).score / divisor));
}

/** Returns the best passed runs by fluency, with ties going to the faster, then the earlier run. */
export function getTwisterRuns(progress: Progress, twisterId: string): TwisterRun[] {
  return progress.twisterRuns[twisterId] ?? [];
}

function rankTwisterRun(progress: Progress, { result, playedAt }: GamePlay): Progress {
  if (result.game !== 'twister' || !result.isPassed) return progress;
  const { twisterId, fluency, durationMs } = result;
  const runs = [...getTwisterRuns(progress, twisterId), { fluency, durationMs, playedAt }];
  const rankedRuns = orderBy(runs, ['fluency', 'durationMs'], ['desc', 'asc']);
  const twisterRuns = {
    ...progress.twisterRuns,
    [twisterId]: rankedRuns.slice(0, RANKED_RUN_COUNT),
  };
  return { ...progress, twisterRuns };
}

export function applyGamePlay(progress: Progress, gamePlay: GamePlay): Progress {
  const { result } = gamePlay;
  const { score, passedCount } = getTotals(result);
  const previousRecord = progress.gameRecords[result.game];
  const record = {
    bestScore: Math.max(score, previousRecord?.bestScore ?? 0),
    bestPassedCount: Math.max(passedCount, previousRecord?.bestPassedCount ?? 0),
  };
  return {
    ...rankTwisterRun(progress, gamePlay),
    xp: progress.xp + getGameXp(result),
    gameRecords: { ...progress.gameRecords, [result.game]: record },
  };
}

function getNewRunRank(before: Progress, after: Progress, twisterId: string): number | null {
  const previousRuns = getTwisterRuns(before, twisterId);
  const index = getTwisterRuns(after, twisterId).findIndex((run) => !previousRuns.includes(run));
  return index === -1 ? null : index + 1;
}

export function getGameOutcome(before: Progress, after: Progress, result: GameResult): GameOutcome {
  const reward = { xp: after.xp - before.xp, newLevel: getNewLevel(before.xp, after.xp) };
  if (result.game === 'twister') {
    const twisterRank = getNewRunRank(before, after, result.twisterId);
    return { ...reward, twisterRank, isPersonalBest: twisterRank === 1 };
  }
  const previousBestScore = before.gameRecords[result.game]?.bestScore ?? 0;
  return { ...reward, twisterRank: null, isPersonalBest: result.score > previousBestScore };
}
