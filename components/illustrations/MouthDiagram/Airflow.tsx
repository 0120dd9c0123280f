import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { getAirwayPoints, getLipGapY } from './anatomy';
import { Arrow } from './Arrow';
import type { AirflowKind, Posture } from './articulations';
import { createSpline, type Point } from './geometry';
import { PALETTE } from './palette';

// prettier-ignore
const ROUTES = {
  nasal: [[192, 204], [196, 150], [197, 96], [178, 58], [126, 46], [80, 55], [53, 75], [30, 90]],
  lateralExit: [[118, 104], [96, 118], [70, 124], [18, 123]],
  breathExit: [[92, 112], [70, 125], [18, 124]],
} satisfies Record<string, Point[]>;

// Relative to the centre of the gap between the lips.
const LIGHT_PUFF_PATH = 'M35 -2H19a5 5 0 1 1 4.5 -7M35 6H25';
const STRONG_PUFF_PATH =
  'M36 -12L22 -17a6.5 6.5 0 1 1 8 -8M35 -4L7 -7M35 4L7 7M36 12L22 17a6.5 6.5 0 1 0 8 8';
const FRICTION_PATH = 'M62 0H44l-4 -5l-6 10l-6 -10l-6 10l-6 -10l-4 5';

interface AirflowProps {
  kind: AirflowKind;
  posture: Posture;
}

function AirStroke({ path, offsetY = 0 }: { path: string; offsetY?: number }): ReactElement {
  return (
    <Path
      d={path}
      transform={`translate(0 ${offsetY})`}
      fill="none"
      stroke={PALETTE.air}
      strokeWidth={3.2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Airflow({ kind, posture }: AirflowProps): ReactElement {
  const lipGapY = getLipGapY(posture);
  const airwayPoints = getAirwayPoints(posture.tongue);

  switch (kind) {
    case 'lightPuff':
      return <AirStroke path={LIGHT_PUFF_PATH} offsetY={lipGapY} />;
    case 'strongPuff':
      return <AirStroke path={STRONG_PUFF_PATH} offsetY={lipGapY} />;
    case 'friction':
      return (
        <G>
          <AirStroke path={createSpline([...airwayPoints, [90, 101], [76, 118], [62, lipGapY]])} />
          <AirStroke path={FRICTION_PATH} offsetY={lipGapY} />
        </G>
      );
    case 'breath':
      return <Arrow points={[...airwayPoints, ...ROUTES.breathExit]} color={PALETTE.air} />;
    case 'nasal':
      return <Arrow points={ROUTES.nasal} color={PALETTE.air} />;
    case 'lateral':
      // Dashed, because the air passes beside the tongue, outside the plane of the section.
      return (
        <Arrow
          points={[...airwayPoints.slice(0, -1), ...ROUTES.lateralExit]}
          color={PALETTE.air}
          dashArray="6 7"
        />
      );
  }
}
