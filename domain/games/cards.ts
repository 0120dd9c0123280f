import type { AttemptScore } from '@ttobak/api';
import { analyzeText, getPronunciation } from '@ttobak/korean';

import { getFeedback } from '../feedback';
import { type CardTurn, createCardTurns } from './cardDeals';
import type { RoundOptions } from './selection';
import { createMiss, type GameItem, getVerdict, isPassed, type Verdict } from './verdicts';

export interface CardsState {
  turns: CardTurn[];
  turnIndex: number;
  /** By turn index. */
  verdicts: Verdict[];
}

/** `heard` is the card that was spoken instead of the target. */
export type CardStatus = 'open' | 'won' | 'missed' | 'heard';

type CardsAction = { type: 'scored'; attemptScore: AttemptScore } | { type: 'advanced' };

export function createCardsState(options: RoundOptions): CardsState {
  return { turns: createCardTurns(options), turnIndex: 0, verdicts: [] };
}

/** Returns undefined until the current turn has been answered. */
export function getTurnVerdict({ verdicts, turnIndex }: CardsState): Verdict | undefined {
  return verdicts.at(turnIndex);
}

export function getCardStatus(state: CardsState, card: GameItem): CardStatus {
  const mistake = getTurnVerdict(state)?.mistake;
  if (mistake?.kind === 'misheard' && mistake.heardText === card.text) return 'heard';
  const verdict = state.verdicts.find(({ item }) => item === card);
  if (!verdict) return 'open';
  return isPassed(verdict) ? 'won' : 'missed';
}

/** Returns the pronunciation of `text` with its wrong sound replaced by the one that was heard. */
function getHeardPronunciation(text: string, attemptScore: AttemptScore): string | null {
  const analysis = analyzeText(text);
  const feedback = getFeedback(analysis, attemptScore);
  if (feedback.kind !== 'sound' || feedback.heardText === null) return null;
  const { phoneme, heardText } = feedback;
  return analysis.syllables
    .map(({ spoken }, index) => (index === phoneme.syllableIndex ? heardText : spoken))
    .join('');
}

function getCardVerdict({ cards, target }: CardTurn, attemptScore: AttemptScore): Verdict {
  const verdict = getVerdict(target, attemptScore);
  const otherCards = cards.filter((card) => card !== target);
  const heardPronunciation = getHeardPronunciation(target.text, attemptScore);
  // The transcript of one word is weak evidence: it explains a miss, but never causes one.
  const transcript = isPassed(verdict) ? null : attemptScore.recognizedText;
  const heardCard =
    otherCards.find(({ text }) => text === transcript) ??
    otherCards.find(({ text }) => getPronunciation(text) === heardPronunciation);
  return heardCard
    ? createMiss(target, { kind: 'misheard', text: target.text, heardText: heardCard.text })
    : verdict;
}

export function reduceCards(state: CardsState, action: CardsAction): CardsState {
  const { turns, turnIndex, verdicts } = state;
  const isAnswered = getTurnVerdict(state) !== undefined;
  switch (action.type) {
    case 'scored':
      if (isAnswered) return state;
      return {
        ...state,
        verdicts: [...verdicts, getCardVerdict(turns[turnIndex], action.attemptScore)],
      };
    case 'advanced':
      return { ...state, turnIndex: Math.min(verdicts.length, turns.length - 1) };
  }
}
