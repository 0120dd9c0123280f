import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function ListeningScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={120} width={100} />
      <Magpie
        pose="standing"
        expression="calm"
        transform="translate(114 205) rotate(3) scale(1.05)"
      >
        <Stroke d="M-46 -98C-44 -134 46 -140 54 -102" color={PALETTE.red} width={8} />
        <Rect x={52} y={-115} width={16} height={38} rx={8} fill={PALETTE.red} />
        <Rect x={48} y={-118} width={9} height={44} rx={4.5} fill={PALETTE.pink} />
        <Rect x={-51} y={-115} width={24} height={46} rx={12} fill={PALETTE.pink} />
        <Rect x={-60} y={-112} width={25} height={40} rx={12} fill={PALETTE.red} />
        <Stroke d="M-52 -100V-86" color={PALETTE.pink} width={3.5} />
      </Magpie>
      <Stroke d="M199 100Q206 113 198 126M211 91Q223 113 209 136" color={PALETTE.blue} width={5} />
      <G transform="translate(42 62) rotate(-10)">
        <Stroke d="M0 0V-24L20 -28V-4" color={PALETTE.gold} width={4} />
        <Circle cx={-4.5} r={6.5} fill={PALETTE.gold} />
        <Circle cx={15.5} cy={-4} r={6.5} fill={PALETTE.gold} />
      </G>
      <Sparkle x={190} y={48} radius={8} />
    </G>
  );
}
