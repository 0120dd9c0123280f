import type { AttemptScore } from '@ttobak/api';
import { analyzeText, isHangulSyllable } from '@ttobak/korean';
import { uniq, uniqBy } from 'es-toolkit';

import { isWordWrong } from '../feedback';
import { getCombo, type RoundSummary } from './summary';
import { countMisses, type GameItem, getVerdict, isPassed, type Verdict } from './verdicts';

export const TWISTER_LIFE_COUNT = 3;

interface ScoredRun {
  attemptScore: AttemptScore;
  durationMs: number;
}

export interface TwisterState {
  twister: GameItem;
  verdicts: Verdict[];
  latestRun: ScoredRun | null;
}

export function createTwisterState(twister: GameItem): TwisterState {
  return { twister, verdicts: [], latestRun: null };
}

export function getTwisterLifeCount({ verdicts }: TwisterState): number {
  return TWISTER_LIFE_COUNT - countMisses(verdicts);
}

export function isTwisterOver(state: TwisterState): boolean {
  return state.verdicts.some(isPassed) || getTwisterLifeCount(state) === 0;
}

export function reduceTwister(state: TwisterState, run: ScoredRun): TwisterState {
  if (isTwisterOver(state)) return state;
  const verdict = getVerdict(state.twister, run.attemptScore);
  return { ...state, verdicts: [...state.verdicts, verdict], latestRun: run };
}

/** Returns the words of the latest run that had an error or a failing mean score. */
export function listMissedWordIndexes({ twister, latestRun }: TwisterState): number[] {
  if (!latestRun) return [];
  const { syllables } = analyzeText(twister.text);
  return uniq(syllables.map(({ wordIndex }) => wordIndex)).filter((wordIndex) => {
    const phonemes = latestRun.attemptScore.phonemes.filter(
      ({ syllableIndex }) => syllables[syllableIndex].wordIndex === wordIndex,
    );
    return isWordWrong(phonemes);
  });
}

export function summarizeTwister(state: TwisterState): RoundSummary {
  const { twister, verdicts, latestRun } = state;
  const words = twister.text.split(' ');
  const missedItems = listMissedWordIndexes(state).map((wordIndex) => ({
    id: `${twister.id}-word-${wordIndex}`,
    text: [...words[wordIndex]].filter(isHangulSyllable).join(''),
    translations: null,
  }));
  return {
    result: {
      game: 'twister',
      twisterId: twister.id,
      isPassed: verdicts.some(isPassed),
      fluency: Math.round(latestRun?.attemptScore.fluency ?? 0),
      durationMs: latestRun?.durationMs ?? 0,
    },
    longestCombo: getCombo(verdicts),
    missedItems: uniqBy(missedItems, ({ text }) => text),
  };
}
