import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { GEM_PALETTES } from './palettes';

/** A burst of radius 52, centred on the origin. */
export function Rays({ color }: { color: string }): ReactElement {
  return (
    <G fill={color}>
      <Circle r={44} fillOpacity={0.1} />
      <Circle r={36} fillOpacity={0.14} />
      {range(0, 360, 30).map((angle) => (
        <Path
          key={angle}
          d="M0 0L-5 -49Q0 -53 5 -49Z"
          fillOpacity={0.2}
          transform={`rotate(${angle})`}
        />
      ))}
      {range(15, 360, 60).map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path
            d="M0 -52Q0.7 -48.7 4 -48Q0.7 -47.3 0 -44Q-0.7 -47.3 -4 -48Q-0.7 -48.7 0 -52Z"
            fill={GEM_PALETTES.gold.base}
          />
          <Circle cy={-48} r={1.3} transform="rotate(30)" />
        </G>
      ))}
    </G>
  );
}
