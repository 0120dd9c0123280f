import { PATTERNS } from '@ttobak/korean';
import { z } from 'zod';

import { MAX_ID_LENGTH, MAX_TEXT_LENGTH } from './limits';

export const LANGUAGES = ['ko', 'en', 'zh-Hans', 'ja', 'vi'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const translationsSchema = z.record(languageSchema.exclude(['ko']), z.string().min(1));
export type Translations = z.infer<typeof translationsSchema>;

export const patternSchema = z.enum(PATTERNS);
export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const installIdSchema = z.uuid();

/** Decomposed Hangul takes up to three code points a syllable, so the limit applies after NFC. */
export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH * 3, {
    abort: true,
    error: `expected at most ${MAX_TEXT_LENGTH} characters`,
  })
  .normalize('NFC')
  .trim()
  .min(1)
  .max(MAX_TEXT_LENGTH);
