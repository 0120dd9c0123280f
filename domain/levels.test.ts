import { getLevelProgress } from './levels';

test.each([
  [100, 2],
  [300, 3],
  [700, 4],
  [1500, 5],
  [3000, 6],
  [6000, 7],
  [12_000, 8],
])('%i XP starts level %i', (xp, level) => {
  expect(getLevelProgress(xp - 1).level).toBe(level - 1);
  expect(getLevelProgress(xp).level).toBe(level);
});

test.each([
  [0, { level: 1, name: 'seedling', nextLevelXp: 100, fraction: 0 }],
  [200, { level: 2, name: 'sprout', nextLevelXp: 300, fraction: 0.5 }],
  [50_000, { level: 8, name: 'legend', nextLevelXp: null, fraction: 1 }],
])('describes the level bar at %i XP', (xp, expected) => {
  expect(getLevelProgress(xp)).toEqual(expected);
});
