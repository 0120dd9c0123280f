import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { GEM_PALETTES } from './palettes';

/** A burst of radius 60, centred on the origin. */
export function Rays({ color }: { color: string }): ReactElement {
  return (
    <G fill={color}>
      <Circle r={50} fillOpacity={0.1} />
      <Circle r={40} fillOpacity={0.14} />
      {range(0, 360, 30).map((angle) => (
        <Path
          key={angle}
          d="M0 0L-5.5 -55Q0 -59 5.5 -55Z"
          fillOpacity={0.24}
          transform={`rotate(${angle})`}
        />
      ))}
      {range(15, 360, 60).map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path
            d="M0 -59Q0.8 -54.8 5 -54Q0.8 -53.2 0 -49Q-0.8 -53.2 -5 -54Q-0.8 -54.8 0 -59Z"
            fill={GEM_PALETTES.gold.base}
          />
          <Circle cy={-47} r={1.6} transform="rotate(30)" />
        </G>
      ))}
    </G>
  );
}
