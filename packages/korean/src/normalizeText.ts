const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e\uffe0-\uffe6]/g;
/** Soft hyphen, zero-width spaces, direction marks, Hangul filler and byte order mark. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff]/g;
/** Tabs and line breaks are white space instead. */
const CONTROL_CHARACTERS = /(?!\s)\p{Control}/gu;
/** A zero-width joiner is kept only where it joins emoji. */
const STRAY_JOINERS = /\u200d(?!\p{Extended_Pictographic})/gu;
/** Any white space but a single plain space. */
const IRREGULAR_SPACING = /\s{2,}|[^\S ]/g;

/** Typed or pasted text in NFC, with ASCII for full-width forms and one space between words. */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, '')
    .replace(STRAY_JOINERS, '')
    .replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'))
    .normalize('NFC')
    .replace(IRREGULAR_SPACING, ' ')
    .trim();
}
