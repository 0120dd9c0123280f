import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from '../palette';
import { Stroke } from './Stroke';

/** Each row of tiles runs from the ridge to an end cap on the eave. */
const TILE_ROWS = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((index) => ({
  ridgeX: index * 16,
  eaveX: index * 22,
  eaveY: 36 - index ** 2 * 0.62,
}));

/** A tiled roof over a painted beam. The origin is at the centre of the ridge. */
export function HanokRoof({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M-84 30H84L72 52Q70 56 65 56H-65Q-70 56 -72 52Z" fill={PALETTE.tealDark} />
      <Stroke d="M-60 50H61" color={PALETTE.goldLight} width={4.5} dashArray="0.1 14.9" />
      <Stroke d="M-68 57H68" color={PALETTE.red} width={5} />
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
