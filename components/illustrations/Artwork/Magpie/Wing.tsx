import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';

interface WingProps {
  angle: number;
  hasShoulderPatch?: boolean;
}

/** The wing on the viewer's left, hinged at the origin. `angle` raises it from hanging down. */
export function Wing({ angle, hasShoulderPatch = false }: WingProps): ReactElement {
  return (
    <G transform={`rotate(${angle})`}>
      <Path
        d="M0 -8C-14 -8 -20 6 -19 22C-18 36 -14 48 -9 54Q-4 58 -2 46Q6 52 7 38Q15 41 15 26C17 8 14 -8 0 -8Z"
        fill={PALETTE.blueDark}
      />
      <Path
        d="M0 -8C-14 -8 -20 6 -19 22Q-17 42 -8 31Q-1 39 4 27Q13 32 15.7 18C16 4 12 -8 0 -8Z"
        fill={PALETTE.blue}
      />
      {hasShoulderPatch && (
        <Path
          d="M0 -4C-10 -4 -15 6 -15 18Q-14 23 -9 16Q-4 21 -1 12Q9 14 10 6Q9 -4 0 -4Z"
          fill={PALETTE.white}
        />
      )}
    </G>
  );
}
