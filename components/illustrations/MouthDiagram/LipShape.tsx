import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { getArticulation } from './articulations';
import { FrontLips } from './FrontLips';

interface LipShapeProps {
  /** A vowel. A diphthong is drawn in its end posture. */
  jamo: string;
  size: number;
  color?: string;
}

/** A decorative front view of the lips on a transparent background. */
export function LipShape({ jamo, size, color }: LipShapeProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-60 -60 120 120">
      <FrontLips posture={getArticulation(jamo, 'medial')} color={color} />
    </Svg>
  );
}
