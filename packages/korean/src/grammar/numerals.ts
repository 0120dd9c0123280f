import type { WordBoundary } from '../boundaries/wordBoundary';
import { NATIVE_COUNTER } from '../numbers/counters';
import type { BoundaryKind } from '../rules/types';
import { isInflection } from './suffixes';

const NATIVE_TENS = '열|스물|서른|마흔|쉰|예순|일흔|여든|아흔';
const NATIVE_UNITS = '한|두|세|네|다섯|여섯|일곱|여덟|아홉';
const SINO_DIGIT = '[공영일이삼사오육칠팔구십백천만억]';

const NATIVE_NUMBER = new RegExp(
  `^(?:(?:${NATIVE_TENS})?(?:${NATIVE_UNITS})|${NATIVE_TENS}|스무|몇)$`,
);
const NATIVE_CONTINUATION = new RegExp(
  `^(?:(?:${NATIVE_UNITS}|둘|셋)${NATIVE_COUNTER}?|${NATIVE_COUNTER}|월|인분)`,
);
const SINO_NUMBER = new RegExp(`^제?${SINO_DIGIT}+(?:점${SINO_DIGIT}*)?$`);
const SINO_CONTINUATION = new RegExp(
  `^(?:${SINO_DIGIT}|점)*(?:인분|개월|퍼센트|학년|달러|[원월년분초층호번도세명개])?`,
);
const N_INSERTING_NUMERAL = /^(?:육|여섯|여덟|일곱)/;

function isFollowedByInflection(pattern: RegExp, text: string): boolean {
  const matchLength = pattern.exec(text)?.[0].length ?? 0;
  return matchLength > 0 && isInflection(text.slice(matchLength));
}

/** Whether `left` is a native number, and `right` the rest of that number or its counter. */
export function isNativeNumberPhrase(left: string, right: string): boolean {
  return NATIVE_NUMBER.test(left) && isFollowedByInflection(NATIVE_CONTINUATION, right);
}

/** The boundary inside a number or before its counter: 십육 [심뉵], 열두 [열뚜], 세권 [세권]. */
export function classifyNumeral({
  left,
  right,
  previous,
  next,
}: WordBoundary): BoundaryKind[] | null {
  if (isNativeNumberPhrase(left, right)) {
    if (N_INSERTING_NUMERAL.test(right)) return ['nInsertion'];
    const endsInLiquid = previous.final === 'ㄹ' || previous.final === 'ㄼ';
    return endsInLiquid && next.initial !== 'ㅇ'
      ? ['lexicalTensification', 'compound']
      : ['compound'];
  }
  if (!SINO_NUMBER.test(left) || !isFollowedByInflection(SINO_CONTINUATION, right)) return null;
  if (N_INSERTING_NUMERAL.test(right)) return ['nInsertion'];
  if (next.character === '점') return ['lexicalTensification', 'regular'];
  // Article 26: 칠십 [칠씹].
  return previous.final === 'ㄹ' && 'ㄷㅅㅈ'.includes(next.initial)
    ? ['lexicalTensification']
    : ['regular'];
}
