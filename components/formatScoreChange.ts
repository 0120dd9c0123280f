/** Rounds to whole points and adds the sign: `+18`, `−3` or `±0`. */
export function formatScoreChange(change: number): string {
  const points = Math.round(change);
  if (points === 0) return '±0';
  return points > 0 ? `+${points}` : `−${-points}`;
}
