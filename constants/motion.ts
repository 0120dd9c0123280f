export const DURATION_MS = { fast: 180, normal: 240, slow: 420, count: 700 } as const;

export const SPRING = {
  press: { stiffness: 773, damping: 22, mass: 1 },
  reward: { stiffness: 220, damping: 13, mass: 1 },
} as const;
