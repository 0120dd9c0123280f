import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface StrokeProps {
  d: string;
  color: string;
  width: number;
  dashArray?: string;
}

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width, dashArray }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
