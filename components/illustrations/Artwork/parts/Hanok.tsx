import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from './Stroke';

/** Each row of tiles runs from the ridge to an end cap on the eave. */
const TILE_ROWS = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((index) => ({
  ridgeX: index * 16,
  eaveX: index * 22,
  eaveY: 36 - index ** 2 * 0.62,
}));

/** A house with a tiled roof and lattice doors. The origin is at the centre of the ridge. */
export function Hanok({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-70} y={30} width={140} height={40} fill={PALETTE.cream} />
      <Stroke
        d="M-70 55H70M-70 62H70M-57 44V69M-46 44V69M-35 44V69M-12 44V69M0 44V69M12 44V69M35 44V69M46 44V69M57 44V69"
        color={PALETTE.goldDark}
        width={1.4}
      />
      <Stroke d="M-69 40V68M-24 40V68M24 40V68M69 40V68" color={PALETTE.brown} width={7} />
      <Rect x={-80} y={28} width={160} height={19} rx={5} fill={PALETTE.tealDark} />
      <Stroke d="M-80 71H80" color={PALETTE.slateLight} width={6} />
      <Path
        d="M-70 -2Q0 10 70 -2Q86 16 110 13Q96 39 0 39Q-96 39 -110 13Q-86 16 -70 -2Z"
        fill={PALETTE.slateDark}
      />
      {TILE_ROWS.map(({ ridgeX, eaveX, eaveY }) => (
        <G key={ridgeX}>
          <Stroke
            d={`M${ridgeX} 4Q${ridgeX * 1.12} 19 ${eaveX} ${eaveY}`}
            color={PALETTE.slate}
            width={7}
          />
          <Circle cx={eaveX} cy={eaveY} r={5.5} fill={PALETTE.slateLight} />
          <Circle cx={eaveX} cy={eaveY} r={2} fill={PALETTE.slateDark} />
        </G>
      ))}
      <Stroke d="M-76 -7Q-62 4 0 4Q62 4 76 -7" color={PALETTE.slateLight} width={8} />
    </G>
  );
}
