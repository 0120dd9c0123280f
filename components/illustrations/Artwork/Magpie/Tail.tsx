import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from '../parts/Stroke';

/** `angle` raises the tail from pointing left. */
export function Tail({ angle }: { angle: number }): ReactElement {
  return (
    <G transform={`translate(-38 -30) rotate(${angle})`}>
      <Path d="M4 0L-56 -24C-70 -28 -74 -12 -62 -7L0 8Z" fill={PALETTE.blueDark} />
      <Path d="M0 -4L-60 5C-73 9 -69 24 -56 22L4 9Z" fill={PALETTE.tealDark} />
      <Path d="M4 -5L-78 -12C-97 -12 -97 9 -78 10L4 8Z" fill={PALETTE.teal} />
      <Stroke d="M-10 1L-74 -1" color={PALETTE.tealDark} width={2} />
    </G>
  );
}
