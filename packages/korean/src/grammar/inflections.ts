import type { WordBoundary } from '../boundaries/wordBoundary';
import { MODIFIER_CODES, type ExceptionTable } from '../exceptions/exceptionTable';
import { hasKey } from '../exceptions/sortedRecords';
import { SILENT_INITIAL } from '../jamo';
import { canTakeInsertedN } from '../rules/assimilation';
import type { BoundaryKind } from '../rules/types';
import { getModifierCode, hasModifierSuffix, isNounModifier } from './modifiers';
import { classifyNumeral } from './numerals';
import { isConsonantEnding, isParticleSequence, isVowelEnding } from './suffixes';

export type Lexicon = Pick<ExceptionTable, 'stems' | 'modifiers'>;

const NASAL_FINALS = new Set('ㄴㅁㄻ');
const CAUSATIVE_FORM = /^(?:기는|긴|길래?)요?$/;
const LETTER_NAME = /(?:디귿|지읒|치읓|키읔|티읕|피읖|히읗)$/;
/** Words that are often typed without the space after them: 정말좋아, 이것좀, 맛집. */
const UNSPACED_WORD = /^(?:잘|정말|제일|매일|맛)$|[것곳옷못첫섯]$/;
/** 못, but not the nouns 잘못 and 연못. */
const NEGATION = /(?<![잘연])못$/;
/** What precedes 역 in 강남역, but not in words that end in 번역, 통역, 면역 or 징역. */
const STATION_NAME = /.[^번통면징영방검]$/;
/** Particles, endings and adverbs that the polite 요 follows: 잠깐만요, 그럼요. */
const POLITE_PARTICLE_HOST = /.[만는은을군든걸면럼말론]$/;
/** The rest of an ending that starts with ㄴ (-ㄴ가, -는데), or 것 typed without its space. */
const AFTER_N_ENDING =
  /^(?:(?:[가데대걸게지군]|구나)요?$|다(?:$|[고는면니며네지])|답니|데[도다]$|지[도는를]$|것|거(?:$|[야예에지죠니]|라고)|겁니)/;
/** The rest of an ending that starts with -(으)ㄹ, or a dependent noun typed without its space. */
const AFTER_MODIFIER_ENDING =
  /^(?:[게걸지]요?$|지(?:라도|언정|[도는를])$|수록|세라$|진대$|밖에|듯|것|거(?:$|[야예에지죠니라란래고든면냐다잖였])|겁니|건[데가지]|수(?:[가도는]?$|[있없밖])|줄(?:$|[알아모몰]))/;
/** -아 or -어 and the auxiliary verb 주다, which is not the noun 줄 of 빨랫줄: 알려줄. */
const AUXILIARY_MODIFIER = /^[아어여해려겨켜쳐와워]줄$/;
/** Forms of 가다, 주다, 쓰다 and 자다, which are more frequent than 갈다, 줄다, 쓸다 and 잘다. */
const FREQUENT_MODIFIER = /(?:^[쓸잘]|[갈줄])$/;

/** Also accepts a stem after a negation typed without its space: 못참고. */
function isStem({ stems }: Lexicon, text: string): boolean {
  return hasKey(stems, text) || (/^[안못]./.test(text) && hasKey(stems, text.slice(1)));
}

/** Article 27, note: 할게요 [할께요]. A stem that ends in ㄹ leaves its own endings lax: 알지. */
function classifyAfterLiquid(
  { left, right }: WordBoundary,
  lexicon: Lexicon,
): BoundaryKind[] | null {
  const isStemEnding = isConsonantEnding(right) && isStem(lexicon, left);
  const isModifierEnding =
    AFTER_MODIFIER_ENDING.test(right) &&
    (getModifierCode(lexicon.modifiers, left) !== MODIFIER_CODES.no || hasModifierSuffix(left));
  if (isStemEnding && isModifierEnding) {
    return right === '게요' || FREQUENT_MODIFIER.test(left)
      ? ['modifierTensification', 'regular']
      : ['regular', 'modifierTensification'];
  }
  if (isModifierEnding) return ['modifierTensification'];
  return isStemEnding ? ['regular'] : null;
}

/** Article 24: 신다 [신따], 젊지 [점찌], but not the causative or passive -기- of 남기는. */
function classifyAfterNasalStem({ left, right }: WordBoundary, lexicon: Lexicon): BoundaryKind[] {
  const isCausative = CAUSATIVE_FORM.test(right) && isStem(lexicon, `${left}기`);
  return isCausative ? ['regular', 'stemTensification'] : ['stemTensification'];
}

function classifyEnding(boundary: WordBoundary, lexicon: Lexicon): BoundaryKind[] | null {
  const { left, right, previous, next } = boundary;
  if (next.initial === SILENT_INITIAL) return isVowelEnding(right) ? ['regular'] : null;
  if (previous.final === 'ㄹ') return classifyAfterLiquid(boundary, lexicon);
  if (AUXILIARY_MODIFIER.test(previous.character + next.character)) return ['regular'];
  // Article 10, proviso.
  if (previous.character === '밟' && next.initial !== 'ㅎ') return ['bilabialCluster'];
  if (isConsonantEnding(right) && (previous.final === '' || isStem(lexicon, left))) {
    return NASAL_FINALS.has(previous.final)
      ? classifyAfterNasalStem(boundary, lexicon)
      : ['regular'];
  }
  return previous.final === 'ㄴ' && AFTER_N_ENDING.test(right) ? ['regular'] : null;
}

function classifyParticle({ left, right, previous, next }: WordBoundary): BoundaryKind[] | null {
  if (right === '요' && POLITE_PARTICLE_HOST.test(left)) return ['nInsertion', 'regular'];
  if (!isParticleSequence(right, previous.final)) return null;
  return next.initial === SILENT_INITIAL ? ['regular'] : ['compound'];
}

/** The negation 못 typed without its space before a vowel: 못와 [모돠], 못잊어 [몬니저]. */
function classifyNegation({ left, next }: WordBoundary): BoundaryKind[] | null {
  if (!NEGATION.test(left) || next.initial !== SILENT_INITIAL) return null;
  return canTakeInsertedN(next) && next.character !== '있'
    ? ['nInsertion', 'compound']
    : ['compound'];
}

/** Compounds that are too productive for a dictionary to list: 강남역, 무슨일. */
function classifyOpenCompound(
  { left, rightPair, next }: WordBoundary,
  lexicon: Lexicon,
): BoundaryKind[] | null {
  if (next.initial !== SILENT_INITIAL) return UNSPACED_WORD.test(left) ? ['compound'] : null;
  const takesInsertedN =
    (rightPair === '역$' && STATION_NAME.test(left)) ||
    (rightPair === '일$' && isNounModifier(lexicon.modifiers, left));
  return takesInsertedN ? ['nInsertion', 'compound'] : null;
}

/** The kinds of a boundary that grammar explains, or null for one inside a word. */
export function classifyInflection(
  boundary: WordBoundary,
  lexicon: Lexicon,
): BoundaryKind[] | null {
  if (boundary.next.initial === SILENT_INITIAL && LETTER_NAME.test(boundary.left)) {
    return ['letterName'];
  }
  return (
    classifyNumeral(boundary) ??
    classifyEnding(boundary, lexicon) ??
    classifyParticle(boundary) ??
    classifyNegation(boundary) ??
    classifyOpenCompound(boundary, lexicon)
  );
}
