import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../hooks/useFontScale';

/** At the default text size. */
const MIN_REGULAR_WIDTH = 375;

/** True when the window is too narrow, for the current text size, for side-by-side layouts. */
export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH * useFontScale();
}
