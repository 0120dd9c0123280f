import type { AttemptScore } from '@ttobak/api';

export const GAME_PASS_SCORE = 70;
const MAX_SCORE_WITH_SUBSTITUTION = 60;

/** The total alone passes wrong speech (가 for 까 totals 75), so games use this stricter score. */
export function getGameScore(text: string, attemptScore: AttemptScore): number {
  const { total, accuracy, completeness, phonemes } = attemptScore;
  const score = Math.min(total, accuracy, completeness);
  const isSingleWord = !text.includes(' ');
  const hasSubstitution = phonemes.some((phoneme) => phoneme.errorType === 'substitution');
  return isSingleWord && hasSubstitution ? Math.min(score, MAX_SCORE_WITH_SUBSTITUTION) : score;
}
