import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Sparkle } from '../parts/Sparkle';

export function StreakScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={126} width={156} />
      <G transform="translate(156 206) scale(0.96)">
        <Path
          d="M0 0C-40 0 -66 -26 -66 -62C-66 -88 -54 -108 -42 -124Q-39 -127 -37 -123L-29 -108C-26 -140 -12 -166 12 -183Q17 -186 17 -180C16 -140 68 -116 68 -62C68 -26 40 0 0 0Z"
          fill={PALETTE.orange}
        />
        <Path
          d="M0 0C40 0 68 -26 68 -62C68 -88 56 -107 44 -124C64 -72 56 -16 0 0Z"
          fill={PALETTE.orangeDark}
        />
        <Path
          d="M0 -5C-26 -5 -42 -22 -42 -46C-42 -78 -10 -88 2 -122Q4 -126 6 -122C14 -94 44 -78 44 -48C44 -22 26 -5 0 -5Z"
          fill={PALETTE.orangeLight}
        />
        <Path
          d="M1 -9C-14 -9 -24 -19 -24 -33C-24 -50 -6 -58 2 -76C10 -58 27 -50 27 -33C27 -19 16 -9 1 -9Z"
          fill={PALETTE.goldLight}
        />
      </G>
      <Magpie pose="standing" expression="laughing" transform="translate(70 205) scale(0.64)" />
      <Path
        d="M202 50C212 62 210 72 202 72S193 62 202 50ZM92 44C100 54 98 62 92 62S84 54 92 44Z"
        fill={PALETTE.orangeLight}
      />
      <Sparkle x={58} y={78} radius={8} />
    </G>
  );
}
