import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { GemPalette } from './palettes';

/** The right half of each ornament, in two tones. */
const ORNAMENT_PATHS = {
  ribbon: {
    base: 'M0 14H20V35L10 31.5L0 36Z',
    accent: 'M12 14H16.5V33.8L12 32.2Z',
  },
  spikes: {
    base: 'M4 -27L18 -31.2L21.5 -17ZM25 -10L36 0L25 10ZM4 27L18 31.2L21.5 17Z',
    accent: 'M4 -27L18 -31.2L12 -21ZM25 -10L36 0H25ZM21.5 17L18 31.2L12 21Z',
  },
  wings: {
    base: 'M22 -14Q31 -16 35 -25Q38 -12 32 -6L35.5 -7Q36 3 30 6L33 7Q31 15 22 16Z',
    accent: 'M22 -14Q31 -16 35 -25Q35 -10 24 -5ZM24 -1L35.5 -7Q33 3 24 5Z',
  },
  crest: {
    base: 'M0 -36L7 -30L16 -34L17 -27L25 -27L22 -14H0Z',
    accent: 'M0 -36L7 -30L0 -24ZM16 -34L17 -27L10 -20Z',
  },
};

export type OrnamentName = keyof typeof ORNAMENT_PATHS;

/** A symmetric decoration drawn behind the gem. */
export function Ornament({
  name,
  palette,
}: {
  name: OrnamentName;
  palette: GemPalette;
}): ReactElement {
  const { base, accent } = ORNAMENT_PATHS[name];
  return (
    <G>
      {[1, -1].map((scaleX) => (
        <G key={scaleX} transform={`scale(${scaleX} 1)`}>
          <Path d={base} fill={palette.base} />
          <Path d={accent} fill={palette.light} />
        </G>
      ))}
    </G>
  );
}
