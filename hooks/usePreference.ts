import { useOverlay } from '../components/overlay/useOverlay';
import type { Preferences } from '../domain/preferences';
import { usePreferences } from './useStores';

/** Returns one preference and its setter, which reports a failed write to the learner. */
export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { reportSaveError } = useOverlay();
  const value = usePreferences((preferences: Preferences) => preferences[name]);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  return [value, (newValue) => void updatePreferences({ [name]: newValue }).catch(reportSaveError)];
}
