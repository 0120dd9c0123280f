import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Magpie } from '../Magpie';
import { PALETTE } from '../palette';
import { Glyph } from '../parts/Glyph';
import { GroundShadow } from '../parts/GroundShadow';
import { Stroke } from '../parts/Stroke';

export function LockedScene(): ReactElement {
  return (
    <G>
      <GroundShadow x={128} width={170} />
      <G transform="translate(162 207) scale(0.94)">
        <Stroke d="M-29 -84V-110A29 29 0 0 1 29 -110V-84" color={PALETTE.slate} width={16} />
        <Stroke d="M-29 -114A29 29 0 0 1 -8 -138" color={PALETTE.slateLight} width={4.5} />
        <Rect x={-52} y={-86} width={104} height={86} rx={20} fill={PALETTE.goldDark} />
        <Rect x={-52} y={-92} width={104} height={84} rx={20} fill={PALETTE.gold} />
        <Stroke d="M26 -81Q41 -81 41 -66" color={PALETTE.goldLight} width={5} />
        <Path
          d="M-5 -48A12 12 0 1 1 5 -48L8 -31Q8 -28 5 -28H-5Q-8 -28 -8 -31Z"
          fill={PALETTE.ink}
        />
      </G>
      <Magpie pose="standing" expression="curious" transform="translate(78 206) scale(0.74)" />
      <Glyph name="?" color={PALETTE.blue} transform="translate(92 66) rotate(10) scale(1.3)" />
    </G>
  );
}
