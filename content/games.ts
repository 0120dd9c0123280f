import syllables from './games/syllables.json';
import tongueTwisters from './games/tongueTwisters.json';
import words from './games/words.json';
import type { ContentItem, TongueTwister } from './types';

export const DIFFICULTIES: TongueTwister['difficulty'][] = ['easy', 'medium', 'hard'];

export const GAME_WORDS: ContentItem[] = words;

/** Each syllable is spoken as written. */
export const GAME_SYLLABLES: string[] = syllables;

/** From the easiest to the hardest. */
export const TONGUE_TWISTERS: TongueTwister[] = DIFFICULTIES.flatMap((difficulty) =>
  tongueTwisters[difficulty].map((item) => ({ ...item, difficulty })),
);
