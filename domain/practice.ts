import { type Pattern, splitText } from '@ttobak/korean';

import { FALLBACK_SENTENCES } from '../content/challengeSentences';
import type { ContentItem, ContentUnit } from '../content/types';
import type { PracticeContext, PracticeItem } from './events';
import type { DailyChallenge, PlanStep, Progress } from './progress';
import { listPatternSentences } from './sentenceSelection';
import { toPracticeItem } from './units';

const PATTERN_SENTENCE_COUNT = 5;

export type { PracticeContext, PracticeItem };

export interface PracticeSession {
  items: PracticeItem[];
  startIndex: number;
  context: PracticeContext;
}

/** Returns the index of the first item that is not done, or 0 to replay a finished list. */
function getResumeIndex<Item>(items: Item[], isDone: (item: Item) => boolean): number {
  return Math.max(
    0,
    items.findIndex((item) => !isDone(item)),
  );
}

export function createFreeSession(
  contentItems: ContentItem[],
  source: PracticeItem['source'],
): PracticeSession {
  const items = contentItems.map((item) => toPracticeItem(item, source));
  return { items, startIndex: 0, context: { kind: 'free' } };
}

/** Text that is too long for one recording becomes several items. */
export function createSearchSession(text: string): PracticeSession {
  const items = splitText(text).map((part, index): PracticeItem => ({
    id: `search-${index}`,
    text: part,
    translations: null,
    source: 'search',
    unitId: null,
  }));
  return { items, startIndex: 0, context: { kind: 'free' } };
}

export function createUnitSession(
  unit: ContentUnit,
  progress: Progress,
  startIndex?: number,
): PracticeSession {
  const source = unit.kind === 'courseDay' ? 'course' : unit.kind;
  return {
    items: unit.items.map((item) => toPracticeItem(item, source)),
    startIndex: startIndex ?? getResumeIndex(unit.items, ({ id }) => id in progress.bestScores),
    context: { kind: 'unit', unitId: unit.id },
  };
}

export function createChallengeSession({
  date,
  items,
  doneItemIds,
}: DailyChallenge): PracticeSession {
  const startIndex = getResumeIndex(items, ({ id }) => doneItemIds.includes(id));
  return { items, startIndex, context: { kind: 'challenge', date } };
}

/** `step` must be active or done: a locked step has no items yet. */
export function createPlanSession(step: PlanStep): PracticeSession {
  return {
    items: step.entries.map(({ item }) => item),
    startIndex: getResumeIndex(step.entries, ({ afterTotal }) => afterTotal !== null),
    context: { kind: 'plan', stepKind: step.kind },
  };
}

/** Takes the bundled sentences of `pattern` that were attempted least recently. */
export function createPatternSession(
  pattern: Pattern,
  { recentTotals }: Progress,
  today: string,
): PracticeSession {
  const recentIds = recentTotals
    .flatMap(({ text }) => FALLBACK_SENTENCES[pattern].filter((item) => item.text === text))
    .map(({ id }) => id);
  const sentences = listPatternSentences([pattern], today, recentIds);
  return createFreeSession(sentences.slice(0, PATTERN_SENTENCE_COUNT), 'challenge');
}
