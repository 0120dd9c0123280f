import type { EyeShape } from './Eye';

interface Expression {
  leftEye: EyeShape;
  rightEye: EyeShape;
  isBeakOpen: boolean;
}

export const EXPRESSIONS = {
  speaking: { leftEye: 'open', rightEye: 'open', isBeakOpen: true },
  laughing: { leftEye: 'smiling', rightEye: 'smiling', isBeakOpen: true },
  winking: { leftEye: 'open', rightEye: 'smiling', isBeakOpen: true },
  curious: { leftEye: 'lookingUp', rightEye: 'lookingUp', isBeakOpen: false },
  calm: { leftEye: 'closed', rightEye: 'closed', isBeakOpen: false },
  worried: { leftEye: 'worried', rightEye: 'worried', isBeakOpen: false },
  dizzy: { leftEye: 'spiral', rightEye: 'spiral', isBeakOpen: false },
} satisfies Record<string, Expression>;

export type ExpressionName = keyof typeof EXPRESSIONS;
