import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { Articulation } from './articulations';
import { FrontLips } from './FrontLips';
import { PALETTE } from './palette';

const RIGHT_EDGE_X = 230;

/** Shows a vowel's lip rounding, which a section hides. A diphthong gets both of its postures. */
export function LipInset({ articulation }: { articulation: Articulation }): ReactElement {
  const { onglide } = articulation;
  const width = onglide ? 136 : 70;
  return (
    <G>
      <Rect
        x={RIGHT_EDGE_X - width}
        y={9}
        width={width}
        height={48}
        rx={17}
        fill={PALETTE.panel}
        stroke={PALETTE.tissueTop}
        strokeWidth={1.5}
      />
      {onglide && (
        <G>
          <G transform="translate(127 33) scale(0.48)">
            <FrontLips posture={onglide} />
          </G>
          <Path
            d="M158 28l5 5l-5 5"
            fill="none"
            stroke={PALETTE.movement}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
      <G transform="translate(195 33) scale(0.48)">
        <FrontLips posture={articulation} />
      </G>
    </G>
  );
}
