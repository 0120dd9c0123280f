import { numberToHangul } from 'es-hangul';

/** Replaces the digits in `text` with Hangul. Spaces are neither added nor removed. */
export function spellNumbers(text: string): string {
  return text.replace(/\d{1,3}(?:,\d{3}){1,4}|\d{1,15}/g, (digits) =>
    numberToHangul(Number(digits.replaceAll(',', ''))),
  );
}
