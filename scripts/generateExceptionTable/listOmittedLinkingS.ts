import { composeSyllable } from '@ttobak/korean';
import { getWordKey } from '@ttobak/korean/src/exceptions/patterns';
import { differenceBy } from 'es-toolkit';

import { RARE_RANK } from './headwords';
import type { Example } from './labelBoundaries';

const LINKING_S_CODE = 's';
const TENSIFICATION_CODE = 't';
const MENU_SUFFIX = /^[밥국집]$/;

/** A word of the learner's dictionary, or the name of a dish or a restaurant: 공깃밥. */
function isFrequentlyTyped({ boundary, rank }: Example): boolean {
  return rank < RARE_RANK || MENU_SUFFIX.test(boundary.right);
}

/** Without its ㅅ, a short word is usually another word (샛길), and 바닷가 is a noun and a particle. */
function isUnambiguousWithoutS({ boundary, codes }: Example): boolean {
  return (
    codes[0] === LINKING_S_CODE && boundary.left.length > 1 && boundary.next.character !== '가'
  );
}

function omitLinkingS({ boundary }: Example): Example {
  const character = composeSyllable({ ...boundary.previous, final: '' });
  return {
    boundary: {
      ...boundary,
      previous: { ...boundary.previous, final: '', character },
      left: boundary.left.slice(0, -1) + character,
    },
    codes: TENSIFICATION_CODE,
    rank: RARE_RANK,
  };
}

/** Compounds as menus and messages spell them, without the linking ㅅ: 순대국 for 순댓국. */
export function listOmittedLinkingS(examples: Example[]): Example[] {
  return differenceBy(
    examples.filter(isFrequentlyTyped).filter(isUnambiguousWithoutS).map(omitLinkingS),
    examples,
    ({ boundary }) => getWordKey(boundary),
  );
}
