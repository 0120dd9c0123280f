import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Glyph } from '../parts/Glyph';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function ReportScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={124} width={160} />
      <G transform="translate(156 112) rotate(5)">
        <Rect x={-58} y={-74} width={116} height={156} rx={15} fill={PALETTE.whiteShade} />
        <Rect x={-55} y={-70} width={110} height={145} rx={12} fill={PALETTE.white} />
        <Path d="M-58 -20V-62Q-58 -77 -43 -77H43Q58 -77 58 -62V-20Z" fill={PALETTE.blueDark} />
        <Stroke d="M-36 -84V-70M36 -84V-70" color={PALETTE.gold} width={7} />
        <Glyph name="30" color={PALETTE.white} transform="translate(0 -47) scale(1.35)" />
        <Rect x={-36} y={42} width={16} height={20} rx={5} fill={PALETTE.blueLight} />
        <Rect x={-15} y={32} width={16} height={30} rx={5} fill={PALETTE.blueLight} />
        <Rect x={6} y={24} width={16} height={38} rx={5} fill={PALETTE.blue} />
        <Rect x={27} y={10} width={16} height={52} rx={5} fill={PALETTE.green} />
        <Stroke d="M-34 24Q-4 18 20 -5M8 -6L21 -6L20 7" color={PALETTE.greenDark} width={4} />
      </G>
      <Magpie pose="standing" expression="speaking" transform="translate(72 206) scale(0.7)" />
      <Sparkle x={68} y={62} radius={11} />
      <Sparkle x={42} y={92} radius={6} />
    </G>
  );
}
