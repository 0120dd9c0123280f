import type { Language, Translations } from '@ttobak/api';
import type { Pattern, PhonemePosition } from '@ttobak/korean';

export interface ContentItem {
  /** Unique across all content, and stable: stored progress refers to it. */
  id: string;
  text: string;
  translations: Translations;
}

type UnitKind = 'courseDay' | 'stage' | 'theme' | 'track';

export type UnitTopic =
  | 'basics'
  | 'everyday'
  | 'shopping'
  | 'food'
  | 'directions'
  | 'lax'
  | 'aspirated'
  | 'tense'
  | 'nasal'
  | 'drama'
  | 'cafe'
  | 'business'
  | 'travel'
  | 'exam';

export interface ContentUnit {
  /** `course-<order>`, `stage-<order>`, `theme-<topic>` or `track-<topic>-<part>`. */
  id: string;
  kind: UnitKind;
  topic: UnitTopic;
  /** From 1 within `kind`. Both parts of a track share one order. */
  order: number;
  part: 1 | 2 | null;
  items: ContentItem[];
}

/** The items that teach one sound of a stage, from syllable to phrase. */
export interface SoundLesson {
  jamo: string;
  position: PhonemePosition;
  unitId: string;
  items: ContentItem[];
}

export interface SoundAdvice {
  /** What the tongue and lips do, as a caption for the mouth diagram. */
  articulation: string;
  /** One sentence, shown first when the sound was wrong. */
  cue: string;
  /** A different approach, shown after two failures. */
  alternativeCue: string;
  tip: string;
}

/** Exists for each of the 18 initials, 21 vowels and 7 finals. */
export interface SoundGuide {
  jamo: string;
  position: PhonemePosition;
  example: ContentItem;
  advice: Record<Language, SoundAdvice>;
}

/** Words whose spoken forms differ in exactly one sound. */
export interface MinimalPairSet {
  id: string;
  pattern: Pattern;
  position: PhonemePosition;
  /** `jamo` is the word's contrasting sound, or an empty string where the word lacks it. */
  words: (ContentItem & { jamo: string })[];
}

export interface TongueTwister extends ContentItem {
  difficulty: 'easy' | 'medium' | 'hard';
}
