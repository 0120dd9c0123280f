import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PALETTE } from '../palette';

interface SparkleProps {
  x: number;
  y: number;
  radius: number;
  color?: string;
}

export function Sparkle({ x, y, radius, color = PALETTE.gold }: SparkleProps): ReactElement {
  return (
    <Path
      d="M0 -10Q1.8 -1.8 10 0Q1.8 1.8 0 10Q-1.8 1.8 -10 0Q-1.8 -1.8 0 -10Z"
      fill={color}
      stroke={color}
      strokeWidth={1.5}
      strokeLinejoin="round"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
    />
  );
}
