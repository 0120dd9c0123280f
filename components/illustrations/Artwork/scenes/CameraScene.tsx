import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function CameraScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={132} width={164} />
      <Magpie pose="standing" expression="winking" transform="translate(86 205) scale(0.84)" />
      <Stroke d="M180 146L158 204M180 146V204M180 146L202 204" color={PALETTE.slate} width={5.5} />
      <G transform="translate(180 118)">
        <Rect x={-34} y={-36} width={14} height={10} rx={3} fill={PALETTE.red} />
        <Path
          d="M-16 -28L-11 -38Q-10 -41 -6 -41H8Q12 -41 13 -38L18 -28Z"
          fill={PALETTE.violetDark}
        />
        <Rect x={-43} y={-26} width={86} height={60} rx={14} fill={PALETTE.violetDark} />
        <Rect x={-43} y={-30} width={86} height={58} rx={14} fill={PALETTE.violet} />
        <Circle r={23} fill={PALETTE.white} />
        <Circle r={17} fill={PALETTE.ink} />
        <Circle r={10} fill={PALETTE.blueDark} />
        <Circle cx={5} cy={-6} r={4.5} fill={PALETTE.white} />
        <Circle cx={31} cy={-18} r={4.5} fill={PALETTE.goldLight} />
      </G>
      <Sparkle x={200} y={56} radius={15} />
      <Sparkle x={168} y={44} radius={7} />
      <Sparkle x={62} y={62} radius={6} color={PALETTE.violet} />
    </G>
  );
}
