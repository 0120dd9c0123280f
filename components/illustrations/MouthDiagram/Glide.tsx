import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Arrow } from './Arrow';
import { createSpline, type Point } from './geometry';
import { PALETTE } from './palette';
import type { TongueContour } from './tongueContours';

/** Distance below each peak, so that the arrow stays clear of the contours. */
const ARROW_DEPTH = 18;

interface GlideProps {
  start: TongueContour;
  end: TongueContour;
}

/** The dashed start contour of a diphthong, and an arrow that follows the peak of the tongue. */
export function Glide({ start, end }: GlideProps): ReactElement {
  const [startX, startY] = getPeak(start);
  const [endX, endY] = getPeak(end);
  const arrowStart: Point = [startX, startY + ARROW_DEPTH];
  const arrowEnd: Point = [endX, endY + ARROW_DEPTH];
  return (
    <G>
      <Path
        d={createSpline(start.slice(1))}
        fill="none"
        stroke={PALETTE.movement}
        strokeOpacity={0.8}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeDasharray="4 5.5"
      />
      <Arrow points={[arrowStart, arrowEnd]} color={PALETTE.movement} />
    </G>
  );
}

function getPeak(contour: TongueContour): Point {
  return contour.reduce((peak, point) => (point[1] < peak[1] ? point : peak));
}
