import type { RuleId } from '../types';
import { TENSE_BY_LAX } from './consonants';
import { changeInitial } from './soundChange';
import type { Boundary, SoundChange } from './types';

const STOP_FINALS = new Set('ㄱㄷㅂ');
/** Clusters that tense the next consonant although a sonorant is all that remains of them. */
const TENSING_CLUSTERS = new Set('ㄵㄺㄼㄽㄾ');

function getTensificationRuleId({ kind, final, writtenFinal }: Boundary): RuleId | null {
  if (STOP_FINALS.has(final)) return 'tensification';
  switch (kind) {
    case 'stemTensification':
    case 'modifierTensification':
    case 'lexicalTensification':
      return kind;
    case 'regular':
      return TENSING_CLUSTERS.has(writtenFinal) ? 'stemTensification' : null;
    default:
      return null;
  }
}

/**
 * Article 23: 국밥 [국빱]. Articles 24 and 25: 신다 [신따], 넓게 [널께].
 * Articles 26 and 28: 갈등 [갈뜽], 물고기 [물꼬기]. Article 27: 할 수 [할 쑤].
 */
export function tensifyInitial(boundary: Boundary): SoundChange | null {
  const tenseInitial = TENSE_BY_LAX.get(boundary.initial);
  if (!tenseInitial) return null;
  const id = getTensificationRuleId(boundary);
  return id && changeInitial(id, boundary, tenseInitial);
}

/** Article 30, item 1: the ㅅ that links a compound only tenses the next consonant: 햇살 [해쌀]. */
export function mergeLinkingS({ kind, initial }: Boundary): SoundChange | null {
  const toJamo = kind === 'linkingS' && TENSE_BY_LAX.get(initial);
  if (!toJamo) return null;
  return {
    id: 'linkingS',
    fromJamo: initial,
    toJamo,
    triggerJamo: 'ㅅ',
    final: '',
    initial: toJamo,
  };
}
