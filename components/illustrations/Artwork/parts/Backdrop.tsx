import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useTheme } from '../../../../hooks/useAppearance';

/** A translucent disc behind a scene. `color` defaults to the theme's primary colour. */
export function Backdrop({ color }: { color?: string }): ReactElement {
  const { colors } = useTheme();
  return <Circle cx={120} cy={120} r={108} fill={color ?? colors.primary} fillOpacity={0.15} />;
}
