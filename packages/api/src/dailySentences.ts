import { z } from 'zod';

import { idSchema, installIdSchema, patternSchema, translationsSchema } from './common';
import { CHALLENGE_SENTENCE_COUNT, MAX_EXCLUDED_SENTENCE_COUNT } from './limits';

export const dailySentencesRequestSchema = z.object({
  patterns: z.array(patternSchema).min(1).max(2),
  date: z.iso.date(),
  excludedSentenceIds: z.array(idSchema).max(MAX_EXCLUDED_SENTENCE_COUNT),
  installId: installIdSchema,
});
export type DailySentencesRequest = z.infer<typeof dailySentencesRequestSchema>;

export const sentenceSchema = z.object({
  id: idSchema,
  text: z.string().min(1),
  translations: translationsSchema,
});
export type Sentence = z.infer<typeof sentenceSchema>;

export const dailySentencesResponseSchema = z.object({
  sentences: z.array(sentenceSchema).length(CHALLENGE_SENTENCE_COUNT),
});
export type DailySentencesResponse = z.infer<typeof dailySentencesResponseSchema>;
