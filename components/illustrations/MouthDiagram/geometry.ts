export type Point = readonly [x: number, y: number];

/** Returns SVG path data for a Catmull-Rom spline through `points`. */
export function createSpline(points: readonly Point[]): string {
  const segments = points.slice(1).map((end, index) => {
    const start = points[index];
    const previous = points[index - 1] ?? start;
    const next = points[index + 2] ?? end;
    const controlPoints = [
      getControlPoint(start, previous, end),
      getControlPoint(end, next, start),
    ];
    return `C${[...controlPoints, end].map(formatPoint).join(' ')}`;
  });
  return `M${formatPoint(points[0])}${segments.join('')}`;
}

/** Returns the direction from `start` to `end` in degrees, clockwise from the x axis. */
export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function getMidpoint(start: Point, end: Point): Point {
  return [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
}

/** The tangent at `point` bisects its two chords, which keeps tight turns round. */
function getControlPoint(point: Point, previous: Point, next: Point): Point {
  const incoming = getDirection(previous, point);
  const outgoing = getDirection(point, next);
  const tangent = getDirection([0, 0], getMidpoint(incoming, outgoing));
  const handleLength = getDistance(point, next) / 3;
  return [point[0] + tangent[0] * handleLength, point[1] + tangent[1] * handleLength];
}

/** Returns a unit vector, or a zero vector if the points coincide. */
function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance === 0 ? [0, 0] : [(end[0] - start[0]) / distance, (end[1] - start[1]) / distance];
}

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
