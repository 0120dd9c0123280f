import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { THEMES } from '../../../constants/colors';
import { AppearanceContext, useAppearance } from '../../../hooks/useAppearance';

/** Gives the dark tokens to content on a background that is dark in every theme. */
export function DarkAppearance({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppearance();
  const darkAppearance = useMemo(() => ({ ...appearance, theme: THEMES.dark }), [appearance]);
  return <AppearanceContext value={darkAppearance}>{children}</AppearanceContext>;
}

/** For a dark scene that also fills the space behind the status bar. */
export function SceneAppearance({ children }: { children: ReactNode }): ReactNode {
  return (
    <DarkAppearance>
      <StatusBar style="light" />
      {children}
    </DarkAppearance>
  );
}
