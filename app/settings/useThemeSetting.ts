import { PLUS_THEMES, type ThemeName } from '@ttobak/api';

import { usePreference } from '../../hooks/usePreference';
import { useEntitlement } from '../../hooks/useStores';

interface ThemeSetting {
  /** `system` while the stored theme is locked. */
  appliedTheme: ThemeName;
  isThemeLocked: (name: ThemeName) => boolean;
  setTheme: (name: ThemeName) => void;
}

export function useThemeSetting(): ThemeSetting {
  const isPlus = useEntitlement((state) => state.isPlus);
  const [theme, setTheme] = usePreference('theme');

  function isThemeLocked(name: ThemeName): boolean {
    return !isPlus && PLUS_THEMES.some((plusTheme) => plusTheme === name);
  }

  return { appliedTheme: isThemeLocked(theme) ? 'system' : theme, isThemeLocked, setTheme };
}
