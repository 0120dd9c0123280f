import type { PhonemePosition } from '@ttobak/korean';
import { uniqBy } from 'es-toolkit';

import { findMinimalPairSets } from '../content/minimalPairs';
import { findSoundLesson, getSoundGuide } from '../content/sounds';
import type { ContentItem } from '../content/types';

/** Returns the sound's stage lesson, or else its example and the minimal-pair words that have it. */
export function listSoundItems(jamo: string, position: PhonemePosition): ContentItem[] {
  const lesson = findSoundLesson(jamo, position);
  if (lesson) return lesson.items;

  const pairWords = findMinimalPairSets(jamo, position)
    .flatMap(({ words }) => words)
    .filter((word) => word.jamo === jamo);
  return uniqBy([getSoundGuide(jamo, position).example, ...pairWords], ({ text }) => text);
}
