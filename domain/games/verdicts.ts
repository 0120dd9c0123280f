import type { AttemptScore } from '@ttobak/api';
import { analyzeText } from '@ttobak/korean';

import type { PracticeItem } from '../events';
import { getFeedback } from '../feedback';
import { GAME_PASS_SCORE, getGameScore } from './getGameScore';

/** What the scorer gives a sound of a lone syllable that only the transcript disputes. */
const UNCONFIRMED_ERROR_SCORE = 60;

export type GameItem = Pick<PracticeItem, 'id' | 'text' | 'translations'>;

/** Why an item was missed. `text` is the syllable or word that was expected. */
export type Mistake =
  | { kind: 'misheard'; text: string; heardText: string }
  | { kind: 'sound'; text: string; jamo: string }
  | { kind: 'unclear' | 'fluency' | 'timeout'; text: string };

export interface Verdict {
  item: GameItem;
  /** The game score of a pass, and 0 for a miss. */
  score: number;
  /** Null for a pass. */
  mistake: Mistake | null;
}

export function isPassed({ mistake }: Verdict): boolean {
  return mistake === null;
}

export function countMisses(verdicts: Verdict[]): number {
  return verdicts.filter((verdict) => !isPassed(verdict)).length;
}

export function createMiss(item: GameItem, mistake: Mistake): Verdict {
  return { item, score: 0, mistake };
}

/**
 * False when a miss may be the recognizer's: it often mishears a lone syllable, and no other
 * evidence supports its transcript.
 */
export function isMissConfirmed({ text }: GameItem, { phonemes }: AttemptScore): boolean {
  const hasConfirmedError = phonemes.some(
    ({ errorType, score }) => errorType === 'substitution' || score < UNCONFIRMED_ERROR_SCORE,
  );
  return hasConfirmedError || text.length > 1;
}

function getMistake(text: string, attemptScore: AttemptScore): Mistake {
  const feedback = getFeedback(analyzeText(text), attemptScore);
  switch (feedback.kind) {
    case 'sound':
      return feedback.heardText === null
        ? { kind: 'sound', text: feedback.expectedText, jamo: feedback.phoneme.jamo }
        : { kind: 'misheard', text: feedback.expectedText, heardText: feedback.heardText };
    case 'unreadWord':
    case 'unclearWord':
      return { kind: 'unclear', text: feedback.word };
    case 'fluency':
      return { kind: 'fluency', text };
    case 'none':
      return { kind: 'unclear', text };
  }
}

export function getVerdict(item: GameItem, attemptScore: AttemptScore): Verdict {
  const score = Math.round(getGameScore(item.text, attemptScore));
  return score >= GAME_PASS_SCORE
    ? { item, score, mistake: null }
    : createMiss(item, getMistake(item.text, attemptScore));
}
