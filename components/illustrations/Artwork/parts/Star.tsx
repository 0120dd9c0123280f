import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StarProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

export function Star({ x, y, radius, color }: StarProps): ReactElement {
  return (
    <Path
      d="M0 -9L2.7 -3.7L8.6 -2.8L4.4 1.4L5.3 7.3L0 4.6L-5.3 7.3L-4.4 1.4L-8.6 -2.8L-2.7 -3.7Z"
      fill={color}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
    />
  );
}
