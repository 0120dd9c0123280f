import { PHONEME_POSITIONS } from '@ttobak/korean';
import { z } from 'zod';

import { idSchema, installIdSchema, patternSchema, textSchema } from './common';
import { MAX_AUDIO_BYTES } from './limits';

const MAX_AUDIO_BASE64_LENGTH = Math.ceil(MAX_AUDIO_BYTES / 3) * 4;

/** A phrase-initial stop is in the tense zone up to this voice onset time. */
export const MAX_TENSE_VOICE_ONSET_TIME_MS = 28;

export const scoreAttemptRequestSchema = z.object({
  itemId: idSchema,
  text: textSchema,
  audioBase64: z
    .string()
    .min(1)
    .max(MAX_AUDIO_BASE64_LENGTH, `expected at most ${MAX_AUDIO_BYTES} bytes of audio`),
  installId: installIdSchema,
  /** Set in a lesson on one sound, where `casual` variants are not accepted. */
  isSoundLesson: z.boolean().optional(),
});
export type ScoreAttemptRequest = z.infer<typeof scoreAttemptRequestSchema>;

const scoreSchema = z.number().min(0).max(100);

export const phonemeScoreSchema = z.object({
  jamo: z.string(),
  ipa: z.string(),
  position: z.enum(PHONEME_POSITIONS),
  score: scoreSchema,
  patternTags: z.array(patternSchema),
  /** Index into `analyzeText(text).syllables`. */
  syllableIndex: z.int().nonnegative(),
  errorType: z.enum(['none', 'distortion', 'substitution', 'omission', 'insertion']),
  /** The jamo heard instead (`substitution`) or added after this one (`insertion`). */
  recognizedJamo: z.string().nullable(),
  /** True when the evidence concerns this phoneme, false when it concerns its whole word. */
  isAttributed: z.boolean(),
  voiceOnsetTimeMs: z.number().optional(),
});
export type PhonemeScore = z.infer<typeof phonemeScoreSchema>;

export const attemptScoreSchema = z.object({
  total: scoreSchema,
  accuracy: scoreSchema,
  fluency: scoreSchema,
  completeness: scoreSchema,
  /** One entry for each of `analyzeText(text).phonemes`, in the same order. */
  phonemes: z.array(phonemeScoreSchema),
  recognizedText: z.string().nullable(),
});
export type AttemptScore = z.infer<typeof attemptScoreSchema>;

export const scoreAttemptResponseSchema = z.union([
  attemptScoreSchema,
  z.object({ error: z.enum(['silence', 'too_short']) }),
]);
export type ScoreAttemptResponse = z.infer<typeof scoreAttemptResponseSchema>;

export function getTotalScore({
  accuracy,
  fluency,
  completeness,
}: Pick<AttemptScore, 'accuracy' | 'fluency' | 'completeness'>): number {
  return Math.round(0.5 * accuracy + 0.3 * fluency + 0.2 * completeness);
}
