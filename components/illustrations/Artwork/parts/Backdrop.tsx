import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { PALETTE } from '../palette';
import { useTheme } from '../../../../hooks/useAppearance';

/** A translucent disc behind a scene. */
export function Backdrop(): ReactElement {
  const { colors, isDark } = useTheme();
  // A tint of the light theme's primary colour turns grey on its beige background.
  return (
    <Circle
      cx={120}
      cy={120}
      r={108}
      fill={isDark ? colors.primary : PALETTE.sky}
      fillOpacity={isDark ? 0.12 : 0.8}
    />
  );
}
