import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Star } from '../parts/Star';
import { Stroke } from '../parts/Stroke';

export function MedalScene(): ReactElement {
  return (
    <G>
      <G transform="translate(156 126)">
        <Path d="M20 -100H46Q52 -100 49 -94L16 -44H-16Z" fill={PALETTE.blueDark} />
        <Path d="M-20 -100H-46Q-52 -100 -49 -94L-16 -44H16Z" fill={PALETTE.red} />
        <Path d="M-31 -100H-40L-4 -44H5Z" fill={PALETTE.cream} />
        <Rect x={-19} y={-58} width={38} height={14} rx={5} fill={PALETTE.goldDark} />
        <Circle cy={4} r={52} fill={PALETTE.goldDark} />
        <Circle r={51} fill={PALETTE.gold} />
        <Circle r={38} fill={PALETTE.goldDark} />
        <Star x={0} y={1} radius={29} color={PALETTE.cream} />
        <Stroke d="M-42 -14A44 44 0 0 1 -18 -41" color={PALETTE.cream} width={4} />
      </G>
      <GroundShadow x={82} width={70} />
      <Magpie pose="standing" expression="winking" transform="translate(78 205) scale(0.7)" />
      <Sparkle x={72} y={66} radius={11} />
      <Sparkle x={214} y={72} radius={7} />
      <Sparkle x={164} y={202} radius={7} />
    </G>
  );
}
