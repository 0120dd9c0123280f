import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { createSpline, getAngle, type Point } from './geometry';

interface ArrowProps {
  /** At least two points. The head is drawn at the last. */
  points: readonly Point[];
  color: string;
  dashArray?: string;
}

export function Arrow({ points, color, dashArray }: ArrowProps): ReactElement {
  const [previous, end] = points.slice(-2);
  return (
    <G stroke={color} strokeWidth={3.2} strokeLinecap="round" strokeLinejoin="round">
      <Path d={createSpline(points)} fill="none" strokeDasharray={dashArray} />
      <Path
        d="M2 0L-4 -3.6V3.6Z"
        fill={color}
        transform={`translate(${end.join(' ')}) rotate(${getAngle(previous, end)})`}
      />
    </G>
  );
}
