import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Arrow } from './Arrow';
import type { Constriction } from './articulations';
import type { Point } from './geometry';
import { PALETTE } from './palette';

// prettier-ignore
const TAP_TRAJECTORY: Point[] = [[17, 20], [22, 32], [24, 45]];

/** A solid ring where the articulators touch, and a dashed one where they leave a gap. */
export function ConstrictionMarker({ point, kind }: Constriction): ReactElement {
  const isTouching = kind !== 'narrowing';
  return (
    <G transform={`translate(${point.join(' ')})`}>
      <Circle
        r={14}
        fill={PALETTE.contact}
        fillOpacity={0.25}
        stroke={PALETTE.contact}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeDasharray={isTouching ? undefined : '3.3 5.5'}
      />
      {isTouching && <Circle r={3.5} fill={PALETTE.movement} />}
      {kind === 'tap' && (
        <G>
          <Arrow points={TAP_TRAJECTORY} color={PALETTE.movement} />
          <Arrow points={[...TAP_TRAJECTORY].reverse()} color={PALETTE.movement} />
        </G>
      )}
    </G>
  );
}

/** Closed vocal folds, squeezed from both sides. */
export function TensionMarker(): ReactElement {
  return (
    <G transform="translate(191 214)" fill={PALETTE.tension}>
      <Circle r={19} fillOpacity={0.22} />
      <Path d="M-14 -10Q14 0 -14 10ZM14 -10Q-14 0 14 10Z" />
      <Path
        d="M-32 -8L-24 0L-32 8M32 -8L24 0L32 8"
        fill="none"
        stroke={PALETTE.tension}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** A pause symbol: the closure of a final consonant is held, not released. */
export function HoldMarker(): ReactElement {
  return (
    <G transform="translate(26 158)">
      <Circle r={14} fill={PALETTE.contact} />
      <Path d="M-4 -5V5M4 -5V5" stroke={PALETTE.panel} strokeWidth={3.6} strokeLinecap="round" />
    </G>
  );
}
