/** Each band is also the name of its colour token. */
export type ScoreBand = 'success' | 'warning' | 'error';

const MIN_SUCCESS_SCORE = 85;
const MIN_WARNING_SCORE = 70;

/** Rounds first, so that the band agrees with the displayed number. */
export function getScoreBand(score: number): ScoreBand {
  const roundedScore = Math.round(score);
  if (roundedScore >= MIN_SUCCESS_SCORE) return 'success';
  return roundedScore >= MIN_WARNING_SCORE ? 'warning' : 'error';
}
