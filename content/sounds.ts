import type { PhonemePosition } from '@ttobak/korean';

import lessons from './sounds/lessons.json';
import type { SoundLesson } from './types';

/** In teaching order. JSON imports widen `position` to `string`; the tests check its values. */
export const SOUND_LESSONS = lessons as SoundLesson[];

/** Returns undefined for a sound that no stage teaches. */
export function findSoundLesson(jamo: string, position: PhonemePosition): SoundLesson | undefined {
  return SOUND_LESSONS.find((lesson) => lesson.jamo === jamo && lesson.position === position);
}
