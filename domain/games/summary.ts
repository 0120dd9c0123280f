import { sumBy, takeRightWhile, uniqBy } from 'es-toolkit';

import type { GameId, GameResult, PracticeItem } from '../events';
import type { PracticeSession } from '../practice';
import { type GameItem, isPassed, type Verdict } from './verdicts';

/** The games whose score is the sum of their passed items. */
export type PointsGameId = Exclude<GameId, 'twister'>;

export interface RoundSummary {
  result: GameResult;
  longestCombo: number;
  missedItems: GameItem[];
}

export function getTotalScore(verdicts: Verdict[]): number {
  return sumBy(verdicts, ({ score }) => score);
}

/** Returns the number of passes since the latest miss. */
export function getCombo(verdicts: Verdict[]): number {
  return takeRightWhile(verdicts, isPassed).length;
}

export function summarizeRound(game: PointsGameId, verdicts: Verdict[]): RoundSummary {
  const combos = verdicts.map((_, index) => getCombo(verdicts.slice(0, index + 1)));
  const missedItems = verdicts.filter((verdict) => !isPassed(verdict)).map(({ item }) => item);
  return {
    result: { game, score: getTotalScore(verdicts), passedCount: verdicts.filter(isPassed).length },
    longestCombo: Math.max(0, ...combos),
    missedItems: uniqBy(missedItems, ({ text }) => text),
  };
}

export function createReviewSession(missedItems: GameItem[]): PracticeSession {
  const items = missedItems.map(({ id, text, translations }): PracticeItem => ({
    id,
    text,
    translations,
    source: 'game',
    unitId: null,
  }));
  return { items, startIndex: 0, context: { kind: 'free' } };
}
