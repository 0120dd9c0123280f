export const LEVELS = [
  { level: 1, name: 'seedling', minXp: 0 },
  { level: 2, name: 'sprout', minXp: 100 },
  { level: 3, name: 'explorer', minXp: 300 },
  { level: 4, name: 'speaker', minXp: 700 },
  { level: 5, name: 'storyteller', minXp: 1500 },
  { level: 6, name: 'expert', minXp: 3000 },
  { level: 7, name: 'master', minXp: 6000 },
  { level: 8, name: 'legend', minXp: 12_000 },
] as const;

export interface LevelProgress {
  level: number;
  name: (typeof LEVELS)[number]['name'];
  /** The total XP at which the next level starts, or null at the last level. */
  nextLevelXp: number | null;
  /** Progress from this level to the next, from 0 to 1. */
  fraction: number;
}

export function getLevelProgress(xp: number): LevelProgress {
  const { level, name, minXp } = LEVELS.findLast((entry) => entry.minXp <= xp) ?? LEVELS[0];
  const nextLevelXp = LEVELS.find((entry) => entry.minXp > xp)?.minXp ?? null;
  const fraction = nextLevelXp === null ? 1 : (xp - minXp) / (nextLevelXp - minXp);
  return { level, name, nextLevelXp, fraction };
}

/** Returns the level at `xp` if it is above the level at `previousXp`, otherwise null. */
export function getNewLevel(previousXp: number, xp: number): number | null {
  const { level } = getLevelProgress(xp);
  return level > getLevelProgress(previousXp).level ? level : null;
}
