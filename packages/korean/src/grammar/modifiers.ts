import { MODIFIER_CODES } from '../exceptions/exceptionTable';
import { findValue, type SortedRecords } from '../exceptions/sortedRecords';
import { composeSyllable, decomposeSyllable } from '../jamo';

const DETERMINER = /^(?:무슨|모든|첫|온갖)$/;
const DERIVED_VERB =
  /(?:할|될|하실|으실|시킬|거릴|러울|로울|드릴|버릴|받을|놓을|없을|않을|같을|싶을)$/;
const AUXILIARY_VERB = /(.)(?:줄|주실|볼|보실|질|갈|올|낼|둘|댈)$/;
const CONNECTIVE_MEDIALS = new Set('ㅏㅓㅐㅕㅘㅝ');

/** Whether `word` ends in -았을, -었을 or 있을. */
function hasPastSuffix(word: string): boolean {
  return (
    word.length > 1 &&
    word.endsWith('을') &&
    decomposeSyllable(word[word.length - 2]).final === 'ㅆ'
  );
}

/** Whether `word` ends in -아 or -어 and an auxiliary verb: 도와줄, 먹어볼. */
function hasAuxiliaryVerb(word: string): boolean {
  const connective = AUXILIARY_VERB.exec(word)?.[1];
  if (!connective) return false;
  const { medial, final } = decomposeSyllable(connective);
  return final === '' && CONNECTIVE_MEDIALS.has(medial);
}

/** The value of `MODIFIER_CODES` for a `word` that ends in ㄹ. */
export function getModifierCode(modifiers: SortedRecords, word: string): string {
  const code = findValue(modifiers, word);
  if (code) return code;
  const hasVerbSuffix = DERIVED_VERB.test(word) || hasPastSuffix(word) || hasAuxiliaryVerb(word);
  return hasVerbSuffix ? MODIFIER_CODES.yes : MODIFIER_CODES.no;
}

/** Whether `word` can end in the modifier form of the copula or of the honorific -시-. */
export function hasModifierSuffix(word: string): boolean {
  return /(?:..일|.실)$/.test(word);
}

/** The -(으)ㄹ form of a word that may end in -(으)ㄴ or -는: 먹은 and 먹는 give 먹을. */
function convertToProspective(word: string): string {
  const stem = word.replace(/(?<=.)는$/, '');
  const last = decomposeSyllable(stem[stem.length - 1]);
  if (stem !== word && last.final !== '') return `${stem}을`;
  return stem.slice(0, -1) + composeSyllable({ ...last, final: 'ㄹ' });
}

/** Whether `word` is a determiner or a form in -(으)ㄴ, -는 or -(으)ㄹ. */
export function isNounModifier(modifiers: SortedRecords, word: string): boolean {
  if (DETERMINER.test(word)) return true;
  const { final } = decomposeSyllable(word[word.length - 1]);
  if (final !== 'ㄴ' && final !== 'ㄹ') return false;
  return getModifierCode(modifiers, convertToProspective(word)) === MODIFIER_CODES.yes;
}
