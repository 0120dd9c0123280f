import type { AttemptScore, PhonemeScore } from '@ttobak/api';

import { createAttemptScore } from './fakeServices';

/** A good reading of `text` in which the first phoneme with `error.jamo` is wrong. */
export function createScoreWithError(text: string, error: Partial<PhonemeScore>): AttemptScore {
  const score = createAttemptScore(text, ({ jamo }) => (jamo === error.jamo ? 24 : 92));
  const index = score.phonemes.findIndex(
    ({ jamo, position }) => jamo === error.jamo && position === (error.position ?? position),
  );
  const phonemes = createAttemptScore(text, 92).phonemes.with(index, {
    ...score.phonemes[index],
    ...error,
  });
  return { ...score, phonemes };
}
