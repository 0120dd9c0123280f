import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Posture } from './articulations';
import { PALETTE } from './palette';

/** Above this `lipRounding`, the lips hide the teeth. */
const MAX_ROUNDING_WITH_VISIBLE_TEETH = 0.5;

interface FrontLipsProps {
  posture: Posture;
  color?: string;
}

interface Outline {
  halfWidth: number;
  halfHeight: number;
  /** From 0 (pointed corners) to 1 (an ellipse). */
  roundness: number;
}

/** The lips from the front, centred on the origin within a square of 120 units. */
export function FrontLips({ posture, color = PALETTE.lips }: FrontLipsProps): ReactElement {
  const clipId = useId();
  const { inner, outer } = getOutlines(posture);
  const innerPath = createOutlinePath(inner, 0);
  const teethEdgeY = posture.jawOpening * 13 - 1;
  const highlightY = inner.halfHeight + 5;
  const highlightX = outer.halfWidth * 0.28;

  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={innerPath} />
        </ClipPath>
      </Defs>
      <Path
        d={createOutlinePath(outer, 3)}
        fill={color}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d={`M${-outer.halfWidth} 0H${outer.halfWidth}`}
        stroke={PALETTE.mouthInterior}
        strokeOpacity={0.45}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path d={innerPath} fill={PALETTE.mouthInterior} />
      {posture.lipRounding <= MAX_ROUNDING_WITH_VISIBLE_TEETH && (
        <G clipPath={`url(#${clipId})`} fill={PALETTE.teeth}>
          <Ellipse cy={teethEdgeY + 8} rx={24} ry={6 + teethEdgeY} fill={PALETTE.tongueTop} />
          <Rect x={-34} y={-teethEdgeY - 20} width={68} height={20} rx={14} ry={5} />
          <Rect x={-31} y={teethEdgeY * 1.6} width={62} height={20} rx={14} ry={4} />
        </G>
      )}
      <Path
        d={innerPath}
        fill="none"
        stroke={PALETTE.mouthInterior}
        strokeOpacity={0.35}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={`M${-highlightX} ${highlightY}Q0 ${highlightY + 4} ${highlightX} ${highlightY}`}
        fill="none"
        stroke={PALETTE.teeth}
        strokeOpacity={0.35}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function getOutlines({ lipOpening, lipRounding }: Posture): { inner: Outline; outer: Outline } {
  const roundness = Math.max(lipRounding, 0);
  const halfWidth = 43 - lipRounding * 11 - roundness * 2;
  const halfGap = lipOpening * 24 + roundness * 1.5;
  return {
    inner: { halfWidth: halfWidth - 6 - roundness * 16, halfHeight: halfGap, roundness },
    outer: { halfWidth, halfHeight: halfGap + 14 + lipRounding * 2, roundness: roundness / 3 },
  };
}

/** `notchDepth` is the dip at the centre of the upper edge. */
function createOutlinePath(
  { halfWidth, halfHeight, roundness }: Outline,
  notchDepth: number,
): string {
  const cornerX = halfWidth * (0.78 + roundness * 0.22);
  const cornerY = halfHeight * 0.55;
  const apexX = halfWidth * 0.55;
  const peakX = notchDepth * 2;
  return [
    `M${-halfWidth} 0`,
    `C${-cornerX} ${-cornerY} ${-apexX} ${-halfHeight} ${-peakX} ${-halfHeight}`,
    `Q${-peakX / 2} ${-halfHeight} 0 ${notchDepth - halfHeight}`,
    `Q${peakX / 2} ${-halfHeight} ${peakX} ${-halfHeight}`,
    `C${apexX} ${-halfHeight} ${cornerX} ${-cornerY} ${halfWidth} 0`,
    `C${cornerX} ${cornerY} ${apexX} ${halfHeight} 0 ${halfHeight}`,
    `C${-apexX} ${halfHeight} ${-cornerX} ${cornerY} ${-halfWidth} 0Z`,
  ].join('');
}
