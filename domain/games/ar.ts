import type { AttemptScore } from '@ttobak/api';

import { GAME_WORDS } from '../../content/games';
import { type RoundOptions, shuffleByWeakness } from './selection';
import { type GameItem, getVerdict, isPassed, type Verdict } from './verdicts';

export const AR_WORD_COUNT = 10;

export interface ArState {
  /** The first word is the target. The round is over when none remains. */
  remainingWords: GameItem[];
  /** True after the first miss of the target. A second miss skips it. */
  isRetry: boolean;
  verdicts: Verdict[];
}

export function createArState(options: RoundOptions): ArState {
  const remainingWords = shuffleByWeakness(GAME_WORDS, options).slice(0, AR_WORD_COUNT);
  return { remainingWords, isRetry: false, verdicts: [] };
}

export function reduceAr(state: ArState, attemptScore: AttemptScore): ArState {
  const target = state.remainingWords.at(0);
  if (!target) return state;
  const verdict = getVerdict(target, attemptScore);
  const isRetry = !isPassed(verdict) && !state.isRetry;
  return {
    remainingWords: isRetry ? state.remainingWords : state.remainingWords.slice(1),
    isRetry,
    verdicts: [...state.verdicts, verdict],
  };
}
