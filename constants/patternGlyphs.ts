import type { Pattern } from '@ttobak/korean';

/** The character that serves as each pattern's icon. */
export const PATTERN_GLYPHS: Record<Pattern, string> = {
  final: '받',
  aspirated: 'ㅋ',
  tense: 'ㄲ',
  rl: 'ㄹ',
  complexVowel: '와',
  glide: '야',
  vowel: '아',
};
