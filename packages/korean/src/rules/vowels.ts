import { SILENT_INITIAL, type SyllableJamo } from '../jamo';

export const AFFRICATES: ReadonlySet<string> = new Set('ㅈㅉㅊ');

/** Article 5, provisos 1 and 3: 가져 [가저], 희망 [히망]. */
export function simplifyVowel(written: SyllableJamo, spokenInitial: string): string {
  if (written.medial === 'ㅕ' && AFFRICATES.has(spokenInitial)) return 'ㅓ';
  if (written.medial === 'ㅢ' && written.initial !== SILENT_INITIAL) return 'ㅣ';
  return written.medial;
}
