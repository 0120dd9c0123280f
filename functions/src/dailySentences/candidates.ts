import { hash } from 'node:crypto';

import { countSounds, type SoundCounts } from './density';
import { expandFrame, type FilledFrame } from './expandFrame';
import frames from './frames.json';
import slotWords from './slotWords.json';

export interface Candidate extends FilledFrame, SoundCounts {
  /** Derived from the text alone, so it survives changes to other frames and words. */
  id: string;
  frameIndex: number;
}

const ID_DIGIT_COUNT = 12;

/** Expands every frame and counts the sounds of each sentence's spoken form. */
export function buildCandidates(): Candidate[] {
  return frames.flatMap((frame, frameIndex) =>
    expandFrame(frame, slotWords).map((sentence) => ({
      id: `daily-${hash('sha256', sentence.text).slice(0, ID_DIGIT_COUNT)}`,
      frameIndex,
      ...sentence,
      ...countSounds(sentence.text),
    })),
  );
}
