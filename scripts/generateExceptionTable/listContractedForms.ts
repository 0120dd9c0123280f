import { composeSyllable, decomposeSyllable } from '@ttobak/korean';

import { getRank, type Headword } from './headwords';
import type { Row } from './readRows';

/** The vowel that a stem's last vowel and -어 contract to. */
const CONTRACTED_MEDIALS: Record<string, string> = { ㅣ: 'ㅕ', ㅚ: 'ㅙ', ㅗ: 'ㅘ', ㅜ: 'ㅝ' };

/** The forms of `lemma` whose ending merges into the open last syllable of its stem. */
function contractLemma(lemma: string): string[] {
  const last = decomposeSyllable(lemma[lemma.length - 2]);
  const contracted = { ...last, medial: CONTRACTED_MEDIALS[last.medial] ?? last.medial };
  return [
    composeSyllable({ ...last, final: 'ㄴ' }),
    composeSyllable({ ...last, final: 'ㄹ' }),
    `${composeSyllable({ ...last, final: 'ㅂ' })}니다`,
    composeSyllable(contracted),
    composeSyllable({ ...contracted, final: 'ㅆ' }),
  ].map((suffix) => lemma.slice(0, -2) + suffix);
}

/** 멋진, 멋져 and so on for 멋지다: a pattern that contains 지 does not match them. */
export function listContractedForms(predicate: Row): Headword[] {
  const { text, expected } = predicate;
  if (text.endsWith('하다') || decomposeSyllable(text[text.length - 2]).final !== '') return [];
  const spokenForms = expected.filter(({ length }) => length === text.length).map(contractLemma);
  return contractLemma(text).map((form, index) => ({
    text: form,
    pronunciations: spokenForms.map((forms) => forms[index]),
    rank: getRank(predicate),
  }));
}
