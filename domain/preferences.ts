import { PLUS_THEMES, type ThemeName, userDocumentSchema } from '@ttobak/api';
import { z } from 'zod';

import { getDeviceLanguage } from './language';

export const TEXT_SIZES = ['small', 'medium', 'large'] as const;

const reminderTimeSchema = z.object({
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});
export type ReminderTime = z.infer<typeof reminderTimeSchema>;

export const preferencesSchema = userDocumentSchema.extend({
  textSize: z.enum(TEXT_SIZES),
  isRomanizationShown: z.boolean(),
  isHapticsEnabled: z.boolean(),
  reminderTime: reminderTimeSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function createDefaultPreferences(languageTags: string[]): Preferences {
  const language = getDeviceLanguage(languageTags);
  return {
    uiLang: language,
    nativeLang: language,
    voice: 'female',
    theme: 'system',
    textSize: 'medium',
    isRomanizationShown: true,
    isHapticsEnabled: true,
    reminderTime: null,
  };
}

export function isThemeLocked(theme: ThemeName, isPlus: boolean): boolean {
  return !isPlus && PLUS_THEMES.some((plusTheme) => plusTheme === theme);
}

/** A Plus theme stays selected after the subscription ends, but is no longer applied. */
export function getAppliedTheme(theme: ThemeName, isPlus: boolean): ThemeName {
  return isThemeLocked(theme, isPlus) ? 'system' : theme;
}
