/** Angles are in degrees. Left and right are from the viewer's point of view. */
interface Pose {
  leftWingAngle: number;
  /** At -90 the body hides the wing. */
  rightWingAngle: number;
  tailAngle: number;
  legsPath: string;
}

const STANDING_LEGS_PATH = 'M-10 -14V-1M-17 0H0M16 -16V-1M10 0H27';
const JUMPING_LEGS_PATH = 'M-12 -14L-18 -2M-25 -2L-18 -2L-14 5M16 -16L20 -3M15 3L20 -3L28 -2';
const STUMBLING_LEGS_PATH = 'M-8 -14V-1M-15 -1L2 2M24 -20L34 -9M29 -3L42 -14';

export const POSES = {
  standing: { leftWingAngle: 20, rightWingAngle: -90, tailAngle: 52, legsPath: STANDING_LEGS_PATH },
  pointing: { leftWingAngle: 20, rightWingAngle: 102, tailAngle: 26, legsPath: STANDING_LEGS_PATH },
  cheering: {
    leftWingAngle: 130,
    rightWingAngle: 130,
    tailAngle: 16,
    legsPath: STANDING_LEGS_PATH,
  },
  jumping: { leftWingAngle: 125, rightWingAngle: 125, tailAngle: 4, legsPath: JUMPING_LEGS_PATH },
  stumbling: {
    leftWingAngle: 110,
    rightWingAngle: 100,
    tailAngle: 20,
    legsPath: STUMBLING_LEGS_PATH,
  },
} satisfies Record<string, Pose>;

export type PoseName = keyof typeof POSES;
