import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SIZE_MULTIPLIER } from '../constants/typography';
import { useAppearance } from './useAppearance';

/** Returns the factor by which `Text` is enlarged: the app's setting times the system's. */
export function useFontScale(): number {
  const { textScale } = useAppearance();
  return textScale * Math.min(useWindowDimensions().fontScale, MAX_FONT_SIZE_MULTIPLIER);
}
