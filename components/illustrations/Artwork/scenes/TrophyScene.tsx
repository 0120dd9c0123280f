import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Star } from '../parts/Star';
import { Stroke } from '../parts/Stroke';

export function TrophyScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={120} width={110} />
      <Magpie pose="cheering" expression="laughing" transform="translate(120 126) scale(0.74)" />
      <G transform="translate(120 207)">
        <Stroke
          d="M-46 -88H-66C-72 -66 -56 -54 -34 -54M46 -88H66C72 -66 56 -54 34 -54"
          color={PALETTE.goldDark}
          width={8}
        />
        <Path d="M-8 -42H8Q8 -26 22 -20H-22Q-8 -26 -8 -42Z" fill={PALETTE.goldDark} />
        <Path d="M-50 -100H50C50 -58 30 -36 0 -36S-50 -58 -50 -100Z" fill={PALETTE.gold} />
        <Path
          d="M36 -100H50C50 -58 30 -36 0 -36C24 -44 36 -66 36 -100Z"
          fill={PALETTE.goldDark}
          fillOpacity={0.55}
        />
        <Rect x={-55} y={-106} width={110} height={12} rx={6} fill={PALETTE.goldLight} />
        <Stroke d="M-39 -84Q-37 -68 -30 -59" color={PALETTE.goldLight} width={4.5} />
        <Star x={0} y={-67} radius={18} color={PALETTE.cream} />
        <Rect x={-38} y={-21} width={76} height={21} rx={6} fill={PALETTE.brown} />
        <Rect x={-17} y={-14} width={34} height={8} rx={3} fill={PALETTE.goldLight} />
      </G>
      <Sparkle x={196} y={40} radius={10} />
      <Sparkle x={58} y={30} radius={7} />
      <Sparkle x={42} y={166} radius={8} />
      <Sparkle x={200} y={168} radius={6} />
    </G>
  );
}
