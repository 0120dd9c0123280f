import type { AttemptScore } from '@ttobak/api';
import { compact, without } from 'es-toolkit';

import { GAME_WORDS } from '../../content/games';
import { type RoundOptions, shuffleByWeakness } from './selection';
import { type GameItem, getVerdict, type Verdict } from './verdicts';

export const SPEED_ROUND_MS = 60_000;

export interface SpeedRecording {
  word: GameItem;
  /** How long the word was on screen. */
  durationMs: number;
  /** Null while the recording is scored. */
  verdict: Verdict | null;
}

/** Times are on the game clock, which stops while the recorder is prepared. */
export interface SpeedState {
  /** The first word is on screen. */
  queue: GameItem[];
  wordShownAtMs: number;
  deadlineMs: number;
  isTimedOut: boolean;
  /** In spoken order, whatever the order of their results. */
  recordings: SpeedRecording[];
  /** The verdict that arrived last. */
  latestVerdict: Verdict | undefined;
}

type SpeedAction =
  | { type: 'recorded'; elapsedMs: number }
  | { type: 'scored'; word: GameItem; attemptScore: AttemptScore }
  | { type: 'failed'; word: GameItem; elapsedMs: number }
  | { type: 'timedOut' };

export function createSpeedState(options: RoundOptions): SpeedState {
  return {
    queue: shuffleByWeakness(GAME_WORDS, options),
    wordShownAtMs: 0,
    deadlineMs: SPEED_ROUND_MS,
    isTimedOut: false,
    recordings: [],
    latestVerdict: undefined,
  };
}

export function listSpeedVerdicts({ recordings }: SpeedState): Verdict[] {
  return compact(recordings.map(({ verdict }) => verdict));
}

function findPendingRecording(state: SpeedState, word: GameItem): SpeedRecording | undefined {
  return state.recordings.find((recording) => recording.word === word && !recording.verdict);
}

function extendDeadline(state: SpeedState, durationMs: number): SpeedState {
  return { ...state, deadlineMs: state.deadlineMs + durationMs, isTimedOut: false };
}

/** Gives back the time spent on `word`, and the word itself if it has left the screen. */
function refundWord(state: SpeedState, word: GameItem, elapsedMs: number): SpeedState {
  const recording = findPendingRecording(state, word);
  if (!recording) {
    return { ...extendDeadline(state, elapsedMs - state.wordShownAtMs), wordShownAtMs: elapsedMs };
  }
  const [shownWord, ...laterWords] = without(state.queue, word);
  return {
    ...extendDeadline(state, recording.durationMs),
    queue: [shownWord, word, ...laterWords],
    recordings: without(state.recordings, recording),
  };
}

export function reduceSpeed(state: SpeedState, action: SpeedAction): SpeedState {
  switch (action.type) {
    case 'recorded': {
      const [word, ...laterWords] = state.queue;
      const durationMs = action.elapsedMs - state.wordShownAtMs;
      return {
        ...state,
        queue: [...laterWords, word],
        wordShownAtMs: action.elapsedMs,
        recordings: [...state.recordings, { word, durationMs, verdict: null }],
      };
    }
    case 'scored': {
      const scoredRecording = findPendingRecording(state, action.word);
      const verdict = getVerdict(action.word, action.attemptScore);
      const recordings = state.recordings.map((recording) =>
        recording === scoredRecording ? { ...recording, verdict } : recording,
      );
      return { ...state, recordings, latestVerdict: verdict };
    }
    case 'failed':
      return refundWord(state, action.word, action.elapsedMs);
    case 'timedOut':
      return { ...state, isTimedOut: true };
  }
}
