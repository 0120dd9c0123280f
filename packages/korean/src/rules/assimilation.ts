import { SILENT_INITIAL, type SyllableJamo } from '../jamo';
import { createJamoMap } from './consonants';
import { changeFinal, changeInitial } from './soundChange';
import type { Boundary, SoundChange } from './types';

const NASAL_BY_STOP = createJamoMap('ㄱㄷㅂ', 'ㅇㄴㅁ');
const N_INSERTING_MEDIALS = new Set('ㅣㅑㅒㅕㅖㅛㅠ');

/** Article 18: 국물 [궁물], 합니다 [함니다]. */
export function nasalizeStop(boundary: Boundary): SoundChange | null {
  const { final, initial } = boundary;
  const nasal = (initial === 'ㄴ' || initial === 'ㅁ') && NASAL_BY_STOP.get(final);
  return nasal ? changeFinal('nasalization', boundary, nasal) : null;
}

/** Article 19 and the proviso of article 20: 강릉 [강능], 협력 [혐녁], 생산량 [생산냥]. */
export function nasalizeLiquid(boundary: Boundary): SoundChange | null {
  const { kind, final, initial } = boundary;
  if (initial !== 'ㄹ' || final === '' || final === 'ㄹ') return null;
  if (final === 'ㄴ' && kind !== 'liquidNasalization') return null;
  return changeInitial('liquidNasalization', boundary, 'ㄴ');
}

/** Article 20: 신라 [실라], 칼날 [칼랄]. */
export function lateralizeNasal(boundary: Boundary): SoundChange | null {
  const { final, initial } = boundary;
  if (final === 'ㄴ' && initial === 'ㄹ') return changeFinal('lateralization', boundary, 'ㄹ');
  if (final === 'ㄹ' && initial === 'ㄴ') return changeInitial('lateralization', boundary, 'ㄹ');
  return null;
}

export function canTakeInsertedN({ initial, medial }: SyllableJamo): boolean {
  return initial === SILENT_INITIAL && N_INSERTING_MEDIALS.has(medial);
}

/** Article 29 and article 30, item 3: 담요 [담뇨], 나뭇잎 [나문닙]. */
export function insertN(boundary: Boundary): SoundChange | null {
  const { kind, final, medial } = boundary;
  if (kind !== 'nInsertion' || !canTakeInsertedN(boundary)) return null;
  return {
    id: 'nInsertion',
    fromJamo: '',
    toJamo: 'ㄴ',
    triggerJamo: medial,
    final,
    initial: 'ㄴ',
  };
}
