import { hash } from 'node:crypto';

import { once } from 'es-toolkit';

import { countSounds, type SoundCounts } from './density';
import { expandFrame, type FilledFrame } from './expandFrame';
import frames from './frames.json';
import slotWords from './slotWords.json';

export interface Candidate extends FilledFrame {
  /** Derived from the text alone, so it survives changes to other frames and words. */
  id: string;
  frameIndex: number;
  /** Lazy, because a request examines only a fraction of the candidates. */
  getSoundCounts: () => SoundCounts;
}

const ID_DIGIT_COUNT = 12;

/** Returns every sentence that the frames can produce. */
export function buildCandidates(): Candidate[] {
  return frames.flatMap((frame, frameIndex) =>
    expandFrame(frame, slotWords).map((sentence) => ({
      ...sentence,
      id: `daily-${hash('sha256', sentence.text).slice(0, ID_DIGIT_COUNT)}`,
      frameIndex,
      getSoundCounts: once(() => countSounds(sentence.text)),
    })),
  );
}
