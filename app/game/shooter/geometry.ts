import type { FieldSize } from '../motion/Playfield';

/** Fractions of the field's width. Consecutive planes use consecutive lanes. */
const LANES = [0.5, 0.2, 0.8];
/** The distance between the centres of the jet and of a plane that has reached it. */
const ARRIVAL_DISTANCE = 96;

export const VISIBLE_PLANE_COUNT = LANES.length;
export const JET_SIZE = 96;
export const MISSILE_FLIGHT_MS = 220;

export function getLaneX(planeIndex: number, { width }: FieldSize): number {
  return LANES[planeIndex % LANES.length] * width;
}

export function getJetY({ height }: FieldSize): number {
  'worklet';
  return height - JET_SIZE * 0.75;
}

/** `queueIndex` 0 is where the target starts its approach; later planes wait higher up. */
export function getQueueY(queueIndex: number, { height }: FieldSize): number {
  'worklet';
  return 64 + height * (queueIndex <= 1 ? 0.08 : 0.02);
}

export function getApproachY(approachFraction: number, field: FieldSize): number {
  'worklet';
  const startY = getQueueY(0, field);
  return startY + approachFraction * (getJetY(field) - ARRIVAL_DISTANCE - startY);
}
