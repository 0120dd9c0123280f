import type { Pattern } from '@ttobak/korean';
import { compact, sortBy, uniqBy, zip } from 'es-toolkit';

import { FALLBACK_SENTENCES } from '../content/challengeSentences';
import type { ContentItem } from '../content/types';
import { shuffleItems } from './shuffle';

/** The same `date` always gives the same order. */
export function shuffleByDate<Item>(items: Item[], date: string): Item[] {
  return shuffleItems(items, Number(date.replaceAll('-', '')));
}

/** Returns the bundled sentences of each pattern in turn, with `recentIds` last. */
export function listPatternSentences(
  patterns: Pattern[],
  date: string,
  recentIds: string[] = [],
): ContentItem[] {
  const sentencesByPattern = patterns.map((pattern) =>
    sortBy(shuffleByDate(FALLBACK_SENTENCES[pattern], date), [
      ({ id }) => recentIds.lastIndexOf(id),
    ]),
  );
  return uniqBy(compact(zip(...sentencesByPattern).flat()), ({ id }) => id);
}

/** A sentence has several words, or is one word with a polite ending, such as 감사합니다. */
export function isSentence({ text }: { text: string }): boolean {
  return text.includes(' ') || /[가-힣]{2}(요|니다|니까)[.?!]*$/.test(text);
}
