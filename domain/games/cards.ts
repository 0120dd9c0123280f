import type { AttemptScore } from '@ttobak/api';
import { analyzeText, getPronunciation } from '@ttobak/korean';

import { getFeedback, isWordWrong } from '../feedback';
import { type CardTurn, createCardTurns } from './cardDeals';
import type { RoundOptions } from './selection';
import {
  createMiss,
  type GameItem,
  getVerdict,
  isMissConfirmed,
  isPassed,
  type Verdict,
} from './verdicts';

export interface CardsState {
  turns: CardTurn[];
  turnIndex: number;
  /** By turn index. */
  verdicts: Verdict[];
  /** True after an unconfirmed miss, which gives the turn one more answer. */
  isRetry: boolean;
}

/** `heard` is the card that was spoken instead of the target. */
export type CardStatus = 'open' | 'won' | 'missed' | 'heard';

type CardsAction = { type: 'scored'; attemptScore: AttemptScore } | { type: 'advanced' };

export function createCardsState(options: RoundOptions): CardsState {
  return { turns: createCardTurns(options), turnIndex: 0, verdicts: [], isRetry: false };
}

/** Returns undefined until the current turn has been answered. */
export function getTurnVerdict({ verdicts, turnIndex }: CardsState): Verdict | undefined {
  return verdicts.at(turnIndex);
}

/** Returns null when the turn's mistake concerns only one syllable of a longer target. */
function getHeardWord(state: CardsState): string | null {
  const mistake = getTurnVerdict(state)?.mistake;
  const { target } = state.turns[state.turnIndex];
  return mistake?.kind === 'misheard' && mistake.text === target.text ? mistake.heardText : null;
}

export function getCardStatus(state: CardsState, card: GameItem): CardStatus {
  if (getHeardWord(state) === card.text) return 'heard';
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
  // A transcript in which the scorer found no error is an accepted variant of the target.
  if (!isWordWrong(attemptScore.phonemes)) return verdict;
  const otherCards = cards.filter((card) => card !== target);
  const heardPronunciation = getHeardPronunciation(target.text, attemptScore);
  const recognizedPronunciation = getPronunciation(attemptScore.recognizedText ?? '');
  const heardCard =
    otherCards.find(({ text }) => getPronunciation(text) === recognizedPronunciation) ??
    otherCards.find(({ text }) => getPronunciation(text) === heardPronunciation);
  return heardCard
    ? createMiss(target, { kind: 'misheard', text: target.text, heardText: heardCard.text })
    : verdict;
}

function answerTurn(state: CardsState, attemptScore: AttemptScore): CardsState {
  const turn = state.turns[state.turnIndex];
  const verdict = getCardVerdict(turn, attemptScore);
  const isFinal = isPassed(verdict) || state.isRetry || isMissConfirmed(turn.target, attemptScore);
  return isFinal
    ? { ...state, verdicts: [...state.verdicts, verdict], isRetry: false }
    : { ...state, isRetry: true };
}

export function reduceCards(state: CardsState, action: CardsAction): CardsState {
  switch (action.type) {
    case 'scored':
      return getTurnVerdict(state) ? state : answerTurn(state, action.attemptScore);
    case 'advanced':
      return { ...state, turnIndex: Math.min(state.verdicts.length, state.turns.length - 1) };
  }
}
