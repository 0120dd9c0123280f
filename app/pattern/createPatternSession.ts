import type { Pattern } from '@ttobak/korean';

import { FALLBACK_SENTENCES } from '../../content/challengeSentences';
import { createFreeSession, type PracticeSession } from '../../domain/practice';
import type { Progress } from '../../domain/progress';
import { listPatternSentences } from '../../domain/sentenceSelection';

const SESSION_SENTENCE_COUNT = 5;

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
  return createFreeSession(sentences.slice(0, SESSION_SENTENCE_COUNT), 'challenge');
}
