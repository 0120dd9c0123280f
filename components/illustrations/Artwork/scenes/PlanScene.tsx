import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Glyph } from '../parts/Glyph';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';

const STEP_WIDTH = 62;
const BASE_Y = 207;
const STEPS = [
  { glyph: '1', x: 25, y: 165, face: PALETTE.green, edge: PALETTE.greenDark },
  { glyph: '2', x: 89, y: 134, face: PALETTE.blueLight, edge: PALETTE.blue },
  { glyph: '3', x: 153, y: 103, face: PALETTE.gold, edge: PALETTE.goldDark },
] as const;

export function PlanScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={120} width={210} />
      <Path
        d="M182 38Q193 33 202 39T222 40L215 53L222 65Q211 70 202 64T182 63Z"
        fill={PALETTE.red}
      />
      <Stroke d="M181 34V104" color={PALETTE.slate} width={5} />
      {STEPS.map(({ glyph, x, y, face, edge }) => (
        <G key={glyph} transform={`translate(${x} ${y})`}>
          <Rect y={4} width={STEP_WIDTH} height={BASE_Y - y - 4} rx={10} fill={edge} />
          <Rect width={STEP_WIDTH} height={BASE_Y - y - 5} rx={10} fill={face} />
          <Glyph name={glyph} color={PALETTE.ink} transform="translate(31 20) scale(0.85)" />
        </G>
      ))}
      <Magpie pose="cheering" expression="speaking" transform="translate(116 132) scale(0.64)" />
      <Sparkle x={52} y={58} radius={7} />
    </G>
  );
}
