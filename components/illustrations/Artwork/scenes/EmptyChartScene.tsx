import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

export function EmptyChartScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={128} width={170} />
      <Stroke d="M140 150L130 204M184 150L196 204M160 38V48" color={PALETTE.brown} width={7} />
      <G transform="translate(100 46)">
        <Rect width={122} height={112} rx={14} fill={PALETTE.whiteShade} />
        <Rect x={3} y={3} width={116} height={102} rx={11} fill={PALETTE.white} />
        <Stroke
          d="M22 88V64H40V88M52 88V44H70V88M82 88V22H100V88"
          color={PALETTE.slateLight}
          width={3}
          dashArray="4 6"
        />
        <Stroke d="M15 90H107" color={PALETTE.blue} width={4} />
      </G>
      <Magpie pose="standing" expression="curious" transform="translate(78 205) scale(0.74)" />
      <Sparkle x={66} y={64} radius={8} />
    </G>
  );
}
