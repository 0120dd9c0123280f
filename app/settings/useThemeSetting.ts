import type { ThemeName } from '@ttobak/api';

import { getAppliedTheme, isThemeLocked } from '../../domain/preferences';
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

  return {
    appliedTheme: getAppliedTheme(theme, isPlus),
    isThemeLocked: (name) => isThemeLocked(name, isPlus),
    setTheme,
  };
}
