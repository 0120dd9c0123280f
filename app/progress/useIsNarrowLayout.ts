import { useWindowDimensions } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';

/** At the default text size. */
const MIN_REGULAR_WIDTH = 375;

/** True when the window is too narrow, for the current text size, for side-by-side layouts. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useAppearance();
  return width < MIN_REGULAR_WIDTH * textScale * fontScale;
}
