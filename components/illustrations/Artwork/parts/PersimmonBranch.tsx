import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from './Stroke';

/** Grows to the right from the origin. */
export function PersimmonBranch({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Stroke
        d="M0 0Q14 -22 38 -29T82 -44M16 -17L20 -6M52 -33L56 -27"
        color={PALETTE.brown}
        width={4}
      />
      <Path
        d="M26 -25Q12 -34 20 -48Q33 -40 26 -25ZM80 -43Q90 -54 103 -45Q92 -35 80 -43Z"
        fill={PALETTE.greenDark}
      />
      <Path d="M48 -33Q45 -50 61 -54Q63 -39 48 -33Z" fill={PALETTE.green} />
      <Persimmon transform="translate(21 5)" />
      <Persimmon transform="translate(58 -18) rotate(-10) scale(0.8)" />
    </G>
  );
}

function Persimmon({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-14} y={-11} width={28} height={24} rx={12} fill={PALETTE.orange} />
      <Ellipse cx={-2} cy={-1} rx={11} ry={9.5} fill={PALETTE.orangeLight} />
      <Path d="M0 -13Q7 -15 11 -9L4 -8L0 -3L-4 -8L-11 -9Q-7 -15 0 -13Z" fill={PALETTE.greenDark} />
    </G>
  );
}
