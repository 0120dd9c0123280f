import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  CAVITY_PATH,
  createLowerJawPath,
  createTonguePath,
  createUpperJawPath,
  getJawOffset,
  getLowerLipPoints,
  getUpperLipPoints,
  LOWER_TOOTH_PATH,
  SKULL_PATH,
  UPPER_TOOTH_PATH,
  VIEW_BOX_SIZE,
} from './anatomy';
import type { Articulation } from './articulations';
import type { Point } from './geometry';
import { PALETTE } from './palette';

const OPEN_VOCAL_FOLDS_PATH = 'M176 207Q194 216 176 225ZM205 207Q187 216 205 225Z';

interface TintProps {
  path: string;
  centre: Point;
  radius: number;
  color: string;
}

/** Colours the part of `path` around `centre`, fading out towards `radius`. */
function Tint({ path, centre: [x, y], radius, color }: TintProps): ReactElement {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={x} cy={y} r={radius}>
          <Stop offset={0.6} stopColor={color} stopOpacity={0.9} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </G>
  );
}

export function VocalTract({ articulation }: { articulation: Articulation }): ReactElement {
  const tissueGradientId = useId();
  const tongueGradientId = useId();
  const upperJawPath = createUpperJawPath(articulation, articulation.airflow === 'nasal');
  const lowerJawPath = createLowerJawPath(articulation);
  const [, , upperLipFront] = getUpperLipPoints(articulation);
  const [, , lowerLipFront] = getLowerLipPoints(articulation);

  return (
    <G>
      <Defs>
        <LinearGradient
          id={tissueGradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={VIEW_BOX_SIZE}
          y2={VIEW_BOX_SIZE}
        >
          <Stop offset={0} stopColor={PALETTE.tissueTop} />
          <Stop offset={1} stopColor={PALETTE.tissueBottom} />
        </LinearGradient>
        <LinearGradient id={tongueGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={PALETTE.tongueTop} />
          <Stop offset={1} stopColor={PALETTE.tongueBottom} />
        </LinearGradient>
      </Defs>
      <Path d={CAVITY_PATH} fill={PALETTE.cavity} />
      <Path d={createTonguePath(articulation)} fill={`url(#${tongueGradientId})`} />
      <G fill={`url(#${tissueGradientId})`}>
        <Path d={upperJawPath} />
        <Path d={lowerJawPath} />
        <Path d={OPEN_VOCAL_FOLDS_PATH} />
      </G>
      <Tint path={upperJawPath} centre={[196, 96]} radius={56} color={PALETTE.softPalate} />
      <Tint path={upperJawPath} centre={upperLipFront} radius={21} color={PALETTE.lips} />
      <Tint path={lowerJawPath} centre={lowerLipFront} radius={21} color={PALETTE.lips} />
      <Path d={SKULL_PATH} fill={`url(#${tissueGradientId})`} />
      <G fill={PALETTE.teeth}>
        <Path d={UPPER_TOOTH_PATH} />
        <Path
          d={LOWER_TOOTH_PATH}
          transform={`translate(${getJawOffset(articulation).join(' ')})`}
        />
      </G>
    </G>
  );
}
