import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { GemPalette } from './palettes';

const OUTLINE_PATH = 'M0 -30L26 -15V15L0 30L-26 15V-15Z';
const FACE_PATH = 'M0 -23L19.9 -11.5V11.5L0 23L-19.9 11.5V-11.5Z';
const REFLECTION_PATH = 'M0 -23L15 -14.3L-19.9 9V-11.5Z';

/** The upper right side. The other five are rotations of it. */
const BEVEL_PATH = 'M0 -30L26 -15L19.9 -11.5L0 -23Z';
const FACET_PATHS = {
  split: 'M0 -30L13 -22.5L10 -17.2L0 -23Z',
  brilliant: 'M0 -30L13 -22.5L0 -23ZM13 -22.5L26 -15L19.9 -11.5Z',
};

/** Clockwise from the upper right side, lit from the upper left. */
const SIDE_TONES = [
  { bevel: 'base', facet: 'light' },
  { bevel: 'shade', facet: 'base' },
  { bevel: 'shade', facet: 'base' },
  { bevel: 'base', facet: 'light' },
  { bevel: 'light', facet: 'highlight' },
  { bevel: 'light', facet: 'highlight' },
] as const;

export type GemCut = 'plain' | keyof typeof FACET_PATHS;

/** A bevelled hexagon of radius 30, centred on the origin. */
export function Gem({ palette, cut }: { palette: GemPalette; cut: GemCut }): ReactElement {
  return (
    <G>
      <Path
        d={OUTLINE_PATH}
        fill={palette.base}
        stroke={palette.shade}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {SIDE_TONES.map(({ bevel, facet }, index) => (
        <G key={index} transform={`rotate(${index * 60})`}>
          <Path d={BEVEL_PATH} fill={palette[bevel]} />
          {cut !== 'plain' && <Path d={FACET_PATHS[cut]} fill={palette[facet]} fillOpacity={0.7} />}
        </G>
      ))}
      <Path d={FACE_PATH} fill={palette.face} />
      <Path d={REFLECTION_PATH} fill={palette.base} fillOpacity={0.2} />
    </G>
  );
}
