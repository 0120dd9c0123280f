import type { Language } from '@ttobak/api';
import type { PhonemePosition } from '@ttobak/korean';
import { mapValues } from 'es-toolkit';

import en from './sounds/advice/en.json';
import ja from './sounds/advice/ja.json';
import ko from './sounds/advice/ko.json';
import vi from './sounds/advice/vi.json';
import zhHans from './sounds/advice/zh-Hans.json';
import examples from './sounds/examples.json';
import lessons from './sounds/lessons.json';
import type { SoundAdvice, SoundGuide, SoundLesson } from './types';

/** Keyed by position, then by jamo. */
type AdviceTable = Record<PhonemePosition, Record<string, SoundAdvice>>;

const ADVICE_TABLES: Record<Language, AdviceTable> = { ko, en, 'zh-Hans': zhHans, ja, vi };

// JSON imports widen `position` to `string`; the tests check its values.
const EXAMPLES = examples as Omit<SoundGuide, 'advice'>[];

/** In teaching order. */
export const SOUND_LESSONS = lessons as SoundLesson[];

/** Initials, vowels, then finals, each in dictionary order. */
export const SOUND_GUIDES: SoundGuide[] = EXAMPLES.map((sound) => ({
  ...sound,
  advice: mapValues(ADVICE_TABLES, (table) => table[sound.position][sound.jamo]),
}));

/** Returns undefined for a sound that no stage teaches. */
export function findSoundLesson(jamo: string, position: PhonemePosition): SoundLesson | undefined {
  return SOUND_LESSONS.find((lesson) => lesson.jamo === jamo && lesson.position === position);
}

/** Throws a RangeError if `jamo` never occurs at `position` in a spoken form. */
export function getSoundGuide(jamo: string, position: PhonemePosition): SoundGuide {
  const guide = SOUND_GUIDES.find((sound) => sound.jamo === jamo && sound.position === position);
  if (!guide) {
    throw new RangeError(`No sound guide for jamo "${jamo}" at position "${position}"`);
  }
  return guide;
}
