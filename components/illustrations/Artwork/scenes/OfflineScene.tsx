import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { GroundShadow } from '../parts/GroundShadow';
import { Stroke } from '../parts/Stroke';

export function OfflineScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={102} width={84} />
      <G transform="translate(160 68)">
        <Path
          d="M-38 38C-70 38 -72 -6 -42 -9C-40 -48 16 -56 29 -18C72 -22 78 38 38 38Z"
          fill={PALETTE.slate}
        />
        <Path
          d="M-38 32C-70 32 -69 -7 -42 -9C-40 -48 16 -56 29 -18C70 -22 76 32 38 32Z"
          fill={PALETTE.slateLight}
        />
        <Stroke
          d="M-27 -4Q-3 -25 21 -4M-17 7Q-3 -5 11 7M-3 18V18.1"
          color={PALETTE.slateDark}
          width={6}
        />
        <Stroke d="M-22 -20L17 21" color={PALETTE.slateLight} width={9} />
        <Stroke d="M-22 -20L17 21" color={PALETTE.red} width={4.5} />
      </G>
      <Stroke
        d="M168 120L165 130M192 120L189 130M177 144L174 154M201 144L198 154M184 168L181 178"
        color={PALETTE.blue}
        width={4.5}
      />
      <Magpie pose="standing" expression="worried" transform="translate(98 205) scale(0.74)" />
    </G>
  );
}
