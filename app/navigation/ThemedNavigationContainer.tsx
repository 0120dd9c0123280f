import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../../hooks/useAppearance';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
