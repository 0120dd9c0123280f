import type { ReactElement } from 'react';
import { Ellipse } from 'react-native-svg';

import { useTheme } from '../../../../hooks/useAppearance';

const GROUND_Y = 206;

export function GroundShadow({ x, width }: { x: number; width: number }): ReactElement {
  const { isDark } = useTheme();
  return (
    <Ellipse
      cx={x}
      cy={GROUND_Y}
      rx={width / 2}
      ry={6}
      fill="#000000"
      fillOpacity={isDark ? 0.26 : 0.1}
    />
  );
}
