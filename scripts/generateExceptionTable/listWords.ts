import { composeSyllable, decomposeSyllable } from '@ttobak/korean';
import {
  MAX_CONSTITUENT_LENGTH,
  MIN_CONSTITUENT_LENGTH,
} from '@ttobak/korean/src/boundaries/splitCompound';
import { MODIFIER_CODES } from '@ttobak/korean/src/exceptions/exceptionTable';
import { getModifierCode } from '@ttobak/korean/src/grammar/modifiers';

import { getRank, indexRanks, isPredicate, RARE_RANK, UNRATED_RANK } from './headwords';
import type { Row } from './readRows';

/** Contractions of a pronoun and the object particle, which the dictionary does not list. */
const PRONOUN_OBJECTS = [
  '날',
  '널',
  '절',
  '뭘',
  '걸',
  '나를',
  '이를',
  '우릴',
  '이걸',
  '그걸',
  '저걸',
  '누굴',
  '어딜',
  '여길',
  '거길',
];

function getLastFinal(text: string): string {
  return decomposeSyllable(text[text.length - 1]).final;
}

function replaceLastFinal(text: string, final: string): string {
  return (
    text.slice(0, -1) + composeSyllable({ ...decomposeSyllable(text[text.length - 1]), final })
  );
}

/** The -(으)ㄹ forms of `stem`. The dictionary does not mark irregular stems, so both are listed. */
function listModifierForms(stem: string): string[] {
  const regularForm = `${stem}을`;
  switch (getLastFinal(stem)) {
    case '':
    case 'ㄹ':
      return [replaceLastFinal(stem, 'ㄹ')];
    case 'ㄷ':
      return [
        /[걷듣묻싣닫붇]$/.test(stem) && stem !== '닫'
          ? `${replaceLastFinal(stem, 'ㄹ')}을`
          : regularForm,
        regularForm,
      ];
    case 'ㅂ':
      return [regularForm, `${replaceLastFinal(stem, '')}울`];
    case 'ㅅ':
      return [regularForm, `${replaceLastFinal(stem, '')}을`];
    case 'ㅎ':
      return stem.length > 1 ? [regularForm, replaceLastFinal(stem, 'ㄹ')] : [regularForm];
    default:
      return [regularForm];
  }
}

function createKeySet(keys: string[]): Map<string, string> {
  return new Map(keys.map((key) => [key, '']));
}

export function listStems(entries: Row[]): Map<string, string> {
  const stems = entries.filter(isPredicate).map(({ text }) => text.slice(0, -1));
  return createKeySet(stems.filter((stem) => getLastFinal(stem) !== '' || stem.endsWith('기')));
}

/**
 * The nouns that have a learner level or are loanwords, and the nouns that add one syllable to
 * them. Without the second group, 사회성과 would be split into 사회 and 성과.
 */
export function listConstituents(entries: Row[]): Map<string, string> {
  const nouns = entries.filter(
    ({ partOfSpeech, text: { length } }) =>
      partOfSpeech === '명사' &&
      length >= MIN_CONSTITUENT_LENGTH &&
      length <= MAX_CONSTITUENT_LENGTH,
  );
  const frequentNouns = new Set(
    nouns
      .filter((noun) => getRank(noun) < UNRATED_RANK || isLoanword(noun))
      .map(({ text }) => text),
  );
  const derivedNouns = nouns
    .map(({ text }) => text)
    .filter((text) => frequentNouns.has(text.slice(0, -1)));
  return createKeySet([...frequentNouns, ...derivedNouns]);
}

function selectModifierCode(modifierRank = RARE_RANK, otherRank = RARE_RANK): string {
  if (modifierRank === RARE_RANK) return MODIFIER_CODES.no;
  return modifierRank < otherRank ? MODIFIER_CODES.yes : MODIFIER_CODES.ambiguous;
}

/** The words that end in ㄹ and that `getModifierCode` cannot classify by their suffix. */
export function listModifiers(entries: Row[]): Map<string, string> {
  const modifierRanks = indexRanks(entries.filter(isPredicate), ({ text }) =>
    listModifierForms(text.slice(0, -1)),
  );
  const otherRanks = indexRanks(
    entries.filter((entry) => !isPredicate(entry)),
    ({ text }) => [text, text + (getLastFinal(text) === '' ? '를' : '을')],
  );
  for (const pronoun of PRONOUN_OBJECTS) otherRanks.set(pronoun, 0);
  const modifiers = new Map<string, string>();
  for (const word of [...modifierRanks.keys(), ...otherRanks.keys()]) {
    const code = selectModifierCode(modifierRanks.get(word), otherRanks.get(word));
    if (code !== getModifierCode('', word)) modifiers.set(word, code);
  }
  return modifiers;
}

export function isLoanword({ expected, origin = '' }: Row): boolean {
  return (
    expected.length === 0 && /^[^\p{Script=Han}가-힣]*[a-z][^\p{Script=Han}가-힣]*$/iu.test(origin)
  );
}

export function listLoanwords(entries: Row[]): Map<string, string> {
  return createKeySet(entries.filter(isLoanword).map(({ text }) => text));
}

/** 회의 and 최고, but not 저의, which is more often the pronoun 저 with a particle. */
export function listNouns(entries: Row[]): Map<string, string> {
  const ranks = indexRanks(entries, ({ text }) => [text]);
  const nouns = entries.filter((entry) => {
    if (entry.partOfSpeech !== '명사' || !/.[의고]$/.test(entry.text)) return false;
    if (entry.text.endsWith('고'))
      return getRank(entry) < (ranks.get(entry.text.replace(/고$/, '다')) ?? RARE_RANK);
    return getRank(entry) <= (ranks.get(entry.text.slice(0, -1)) ?? RARE_RANK);
  });
  return createKeySet(nouns.map(({ text }) => text));
}
