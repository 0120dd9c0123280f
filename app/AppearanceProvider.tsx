import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { createStore, useStore } from 'zustand';

import { THEMES } from '../constants/colors';
import { TEXT_SCALES } from '../constants/typography';
import { createDefaultPreferences, getAppliedTheme } from '../domain/preferences';
import { type Appearance, AppearanceContext } from '../hooks/useAppearance';
import { useServices } from '../hooks/useServices';
import { createTranslator } from '../locales/translator';
import type { Stores } from '../stores/createStores';

interface AppearanceProviderProps {
  /** Null while signed out, when the device's defaults apply. */
  stores: Stores | null;
  children: ReactNode;
}

export function AppearanceProvider({ stores, children }: AppearanceProviderProps): ReactNode {
  const { haptics, locale } = useServices();
  const [signedOutStores] = useState(() => ({
    preferences: createStore(() => createDefaultPreferences(locale.getLanguageTags())),
    entitlement: createStore(() => ({ isPlus: false })),
  }));
  const { preferences, entitlement } = stores ?? signedOutStores;
  const {
    uiLang,
    nativeLang,
    theme: themeName,
    textSize,
    isHapticsEnabled,
  } = useStore(preferences);
  const { isPlus } = useStore(entitlement);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appliedTheme = getAppliedTheme(themeName, isPlus);
  const theme = THEMES[appliedTheme === 'system' ? systemTheme : appliedTheme];
  const translator = useMemo(() => createTranslator(uiLang), [uiLang]);
  const nativeTranslator = useMemo(() => createTranslator(nativeLang), [nativeLang]);

  const appearance = useMemo<Appearance>(
    () => ({
      theme,
      translator,
      nativeTranslator,
      textScale: TEXT_SCALES[textSize],
      playHaptic: (feedback) => {
        if (isHapticsEnabled) haptics.play(feedback);
      },
    }),
    [haptics, isHapticsEnabled, nativeTranslator, textSize, theme, translator],
  );

  return (
    <AppearanceContext value={appearance}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}
