import { memoize } from 'es-toolkit';
import { createContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import type { Theme } from '../constants/colors';
import type { Translator } from '../locales/translator';
import type { HapticFeedback } from '../services/types';
import { useRequiredContext } from './useRequiredContext';

/** How the interface looks, reads and feels. It exists with or without an active profile. */
export interface Appearance {
  theme: Theme;
  textScale: number;
  translator: Translator;
  /** For explanations in the learner's native language. */
  nativeTranslator: Translator;
  playHaptic: (feedback: HapticFeedback) => void;
}

export const AppearanceContext = createContext<Appearance | null>(null);

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}

export function useTheme(): Theme {
  return useAppearance().theme;
}

export function useTranslation(): Translator {
  return useAppearance().translator;
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize(buildStyles);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
