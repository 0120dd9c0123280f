import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from './Stroke';

const ACTIVE_COLORS = { head: PALETTE.gold, shade: PALETTE.goldDark, grille: PALETTE.cream };
const MUTED_COLORS = { head: PALETTE.slateLight, shade: PALETTE.slate, grille: PALETTE.slateDark };

interface StandMicrophoneProps {
  transform: string;
  isMuted?: boolean;
}

/** The origin is at the bottom of the stand. */
export function StandMicrophone({
  transform,
  isMuted = false,
}: StandMicrophoneProps): ReactElement {
  const colors = isMuted ? MUTED_COLORS : ACTIVE_COLORS;
  return (
    <G transform={transform}>
      <Stroke d="M-29 -80V-72A29 29 0 0 0 29 -72V-80M0 -42V-8" color={PALETTE.slate} width={6} />
      <Path
        d="M-25 -3Q-23 -12 -12 -12H12Q23 -12 25 -3Q25 0 22 0H-22Q-25 0 -25 -3Z"
        fill={PALETTE.slate}
      />
      <Rect x={-21} y={-128} width={42} height={77} rx={21} fill={colors.shade} />
      <Path
        d="M-21 -107A21 21 0 0 1 0 -128Q13 -123 13 -107V-72Q13 -56 0 -51A21 21 0 0 1 -21 -72Z"
        fill={colors.head}
      />
      <Stroke d="M-12 -108H2M-12 -98H2M-12 -88H2" color={colors.grille} width={4} />
    </G>
  );
}
