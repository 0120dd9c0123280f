import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Backdrop } from '../parts/Backdrop';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';
import { Stroke } from '../parts/Stroke';
import { THEMES } from '../../../../constants/colors';

const FAN_PANELS = [
  { angle: -52, color: THEMES.green.colors.primary },
  { angle: 0, color: THEMES.navy.colors.primary },
  { angle: 52, color: PALETTE.lime },
];

/** The magpie wears a gat, in front of a folding fan with one panel for each paid theme. */
export function PlusScene(): ReactElement {
  return (
    <G>
      <Backdrop color={PALETTE.gold} />
      <GroundShadow x={122} width={90} />
      {FAN_PANELS.map(({ angle, color }) => (
        <G key={angle} transform={`translate(120 146) rotate(${angle})`}>
          <Path
            d="M0 0L-48 -99Q-40 -111 -25 -107Q-14 -117 0 -110Q14 -117 25 -107Q40 -111 48 -99Z"
            fill={color}
          />
          <Path
            d="M0 0L-25 -107Q-14 -117 0 -110ZM0 0L25 -107Q40 -111 48 -99Z"
            fill={PALETTE.ink}
            fillOpacity={0.12}
          />
        </G>
      ))}
      <Magpie pose="pointing" expression="winking" transform="translate(120 205) scale(0.84)">
        <G transform="translate(1 -119) rotate(-6)">
          <Ellipse rx={68} ry={13} fill={PALETTE.ink} fillOpacity={0.88} />
          <Path d="M-27 -2L-22 -38Q0 -46 22 -38L27 -2Q0 6 -27 -2Z" fill={PALETTE.ink} />
          <Path d="M-27 -3L-26 -11Q0 -4 26 -11L27 -3Q0 5 -27 -3Z" fill={PALETTE.gold} />
          <Stroke d="M-15 -33L-17 -18" color={PALETTE.navyLight} width={3.5} />
        </G>
      </Magpie>
      <Sparkle x={206} y={38} radius={11} />
      <Sparkle x={36} y={40} radius={7} />
      <Sparkle x={190} y={186} radius={7} />
    </G>
  );
}
