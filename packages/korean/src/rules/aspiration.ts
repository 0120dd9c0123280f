import { SILENT_INITIAL } from '../jamo';
import { createJamoMap, splitFinal } from './consonants';
import type { Boundary, SoundChange } from './types';

const ASPIRATED_BY_LAX = createJamoMap('ㄱㄷㅂㅈ', 'ㅋㅌㅍㅊ');

/** Article 12, items 1, 2 and 4: 놓고 [노코], 닿소 [다쏘], 좋아 [조아]. */
export function mergeFinalH({ kind, final, initial }: Boundary): SoundChange | null {
  const [remaining, last] = splitFinal(final);
  if (last !== 'ㅎ' || kind !== 'regular') return null;
  if (initial === SILENT_INITIAL) {
    return {
      id: 'hDeletion',
      fromJamo: 'ㅎ',
      toJamo: '',
      triggerJamo: '',
      final: remaining,
      initial,
    };
  }
  const toJamo = initial === 'ㅅ' ? 'ㅆ' : ASPIRATED_BY_LAX.get(initial);
  if (!toJamo) return null;
  const id = initial === 'ㅅ' ? 'tensification' : 'aspiration';
  return { id, fromJamo: initial, toJamo, triggerJamo: 'ㅎ', final: remaining, initial: toJamo };
}

/** Article 12, item 1, notes 1 and 2: 각하 [가카], and after neutralization 못하다 [모타다]. */
export function mergeInitialH({ final, initial }: Boundary): SoundChange | null {
  if (initial !== 'ㅎ') return null;
  const [remaining, last] = splitFinal(final);
  const toJamo = ASPIRATED_BY_LAX.get(last);
  if (!toJamo) return null;
  return {
    id: 'aspiration',
    fromJamo: last,
    toJamo,
    triggerJamo: 'ㅎ',
    final: remaining,
    initial: toJamo,
  };
}

/** Article 12, item 1, note 1: the suffix -히- merges with the written final: 앉히다 [안치다]. */
export function mergeSuffixH(boundary: Boundary): SoundChange | null {
  const { kind, medial } = boundary;
  return kind === 'regular' && (medial === 'ㅣ' || medial === 'ㅕ')
    ? mergeInitialH(boundary)
    : null;
}
