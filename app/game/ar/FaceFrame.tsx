import type { ReactNode } from 'react';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { GAME_DESIGNS, SCENE_COLORS } from '../gameDesigns';
import type { FieldSize } from '../motion/Playfield';

const CORNER_SCALES = ['1 1', '-1 1', '1 -1', '-1 -1'];

/** Shows where to hold the face, and turns gold while the microphone is recording. */
export function FaceFrame({
  field,
  isListening,
}: {
  field: FieldSize;
  isListening: boolean;
}): ReactNode {
  const radiusY = Math.min(field.height * 0.42, field.width * 0.48);
  const radiusX = radiusY * 0.76;
  const color = isListening ? SCENE_COLORS.gold : GAME_DESIGNS.ar.accentColor;
  const cornerPath = `M${radiusX + 14} ${radiusY - 30}v22q0 22-22 22h-22`;
  return (
    <Svg width={field.width} height={field.height}>
      <G
        transform={`translate(${field.width / 2} ${field.height * 0.52})`}
        fill="none"
        stroke={color}
        strokeLinecap="round"
      >
        <Ellipse
          rx={radiusX}
          ry={radiusY}
          strokeWidth={3}
          strokeDasharray={[1, 12]}
          opacity={0.8}
        />
        {CORNER_SCALES.map((scale) => (
          <Path key={scale} d={cornerPath} strokeWidth={5} transform={`scale(${scale})`} />
        ))}
      </G>
    </Svg>
  );
}
