import { MODIFIER_CODES, type ExceptionTable } from '../exceptions/exceptionTable';
import { getModifierCode, hasModifierSuffix, isNounModifier } from '../grammar/modifiers';
import { isNativeNumberPhrase } from '../grammar/numerals';
import { isInflection } from '../grammar/suffixes';
import type { WrittenSyllable } from '../parseSyllables';
import { canTakeInsertedN } from '../rules/assimilation';
import { TENSE_BY_LAX } from '../rules/consonants';
import type { BoundaryKind } from '../rules/types';

/** A space between two tokens. */
export interface SpaceBoundary {
  previous: WrittenSyllable;
  next: WrittenSyllable;
  /** The token after that of `next`, or an empty string. */
  followingToken: string;
}

const SONORANT_FINALS = new Set('ㄴㄹㅁㅇ');

/** Dependent nouns that show the word before them to be a modifier. */
const DEPENDENT_NOUN =
  /^(?:것|거(?:[ 야예에지죠니라고든면냐다잖였]|[래란] )|겁니|건[데가지]|수(?:[가도는만]? |[있없밖]|조차)|줄[은도을]? ?[알아안압모몰]|듯|지도 [모몰])/;
/** Also dependent nouns, but spelled like other words. */
const AMBIGUOUS_DEPENDENT_NOUN = /^(?:[게건걸데] |데[가도는를] |곳|적[에이] )/;
const PARTICLE_IN_LIQUID = /[을를들]$/;
/** Words that form one phrase with the next: negations, 잘 and numbers. */
const PROCLITIC = /^(?:[안못잘한]|[일이삼사오육칠팔구십백천만]*[일삼칠팔천만])$/;
/** Nouns that take an inserted ㄴ after a modifier: 할 일, 무슨 요일. */
const N_INSERTING_NOUN = /^(?:요일|[일잎엿약역옆])/;
/** Verbs that take an inserted ㄴ after a word of one syllable: 옷 입다, 못 잊어. */
const N_INSERTING_VERB = /^(?:[잊읽잃]|[입익][다고지어었으은을는]|열[어었]|일어[나났])/;
/** Contractions of a pronoun and a particle, which end a phrase. */
const CONTRACTED_PRONOUN = /^[난넌전날널절뭘걘건걸좀]$/;

function startsWithWord(pattern: RegExp, token: string): boolean {
  const word = pattern.exec(token)?.[0];
  return word !== undefined && isInflection(token.slice(word.length));
}

/** Article 29, note 2. */
function isNInsertionUsual({ previous, next }: SpaceBoundary, table: ExceptionTable): boolean {
  if (N_INSERTING_VERB.test(next.token)) {
    return previous.token.length === 1 && !CONTRACTED_PRONOUN.test(previous.token);
  }
  return (
    startsWithWord(N_INSERTING_NOUN, next.token) && isNounModifier(table.modifiers, previous.token)
  );
}

/** Article 27: 할 수 [할 쑤] and 만날 사람 [만날 싸람], but not the object in 책을 사요. */
function classifyLiquidBeforeLax(
  { previous, next, followingToken }: SpaceBoundary,
  table: ExceptionTable,
): BoundaryKind[] {
  const code = getModifierCode(table.modifiers, previous.token);
  if (code === MODIFIER_CODES.yes) return ['modifierTensification', 'pause'];
  const followingText = `${next.token} ${followingToken}`;
  const isBeforeDependentNoun = DEPENDENT_NOUN.test(followingText);
  if (code === MODIFIER_CODES.ambiguous) {
    return isBeforeDependentNoun || AMBIGUOUS_DEPENDENT_NOUN.test(followingText)
      ? ['modifierTensification', 'pause']
      : ['pause', 'modifierTensification'];
  }
  if (!isBeforeDependentNoun || PARTICLE_IN_LIQUID.test(previous.token)) return ['pause'];
  // The copula (학생일 거예요), or a noun or an unlisted verb (오늘 거).
  return [
    hasModifierSuffix(previous.token) ? 'modifierTensification' : 'lexicalTensification',
    'pause',
  ];
}

/**
 * Two words can be joined or separate. The joined form is preferred after an obstruent (못 해요,
 * 밥 먹어요) and inside a short phrase (안 와요, 만 원), and the separate form elsewhere.
 */
export function classifySpace(boundary: SpaceBoundary, table: ExceptionTable): BoundaryKind[] {
  const { previous, next } = boundary;
  if (previous.final === '') return ['pause'];
  if ((previous.final === 'ㄹ' || previous.final === 'ㄼ') && TENSE_BY_LAX.has(next.initial)) {
    if (isNativeNumberPhrase(previous.token, next.token)) return ['lexicalTensification', 'pause'];
    if (previous.final === 'ㄹ') return classifyLiquidBeforeLax(boundary, table);
  }
  const isJoined =
    next.initial !== 'ㄹ' &&
    (!SONORANT_FINALS.has(previous.final) || PROCLITIC.test(previous.token));
  const kinds: BoundaryKind[] = isJoined ? ['compound', 'pause'] : ['pause', 'compound'];
  if (previous.final === 'ㄴ' && next.initial === 'ㄹ') return [...kinds, 'liquidNasalization'];
  if (!canTakeInsertedN(next) || next.character === '있') {
    return kinds;
  }
  // Joined words take ㄴ before a glide: 한국 요리 [한궁 뇨리].
  const isInserted = (isJoined && next.medial !== 'ㅣ') || isNInsertionUsual(boundary, table);
  return isInserted ? ['nInsertion', ...kinds] : [...kinds, 'nInsertion'];
}
