import type { Pattern } from '@ttobak/korean';

import fallbackSentences from './challenge/fallbackSentences.json';
import type { ContentItem } from './types';

/** Sentences rich in each pattern, for a daily challenge when `dailySentences` fails. */
export const FALLBACK_SENTENCES: Record<Pattern, ContentItem[]> = fallbackSentences;
