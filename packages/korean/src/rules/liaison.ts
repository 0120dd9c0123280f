import { SILENT_INITIAL } from '../jamo';
import { createJamoMap, splitFinal } from './consonants';
import type { Boundary, SoundChange } from './types';

const PALATAL_BY_ALVEOLAR = createJamoMap('ㄷㅌ', 'ㅈㅊ');

/** Articles 13 to 15: 옷이 [오시], 닭을 [달글]. The ㅅ of a cluster is tense: 값을 [갑쓸]. */
export function linkFinal({ final, initial }: Boundary): SoundChange | null {
  if (initial !== SILENT_INITIAL || final === '' || final === 'ㅇ') return null;
  const [remaining, moved] = splitFinal(final);
  const toJamo = remaining && moved === 'ㅅ' ? 'ㅆ' : moved;
  return {
    id: 'liaison',
    fromJamo: moved,
    toJamo,
    triggerJamo: '',
    final: remaining,
    initial: toJamo,
  };
}

/** Article 17: 굳이 [구지], 같이 [가치], 닫히다 [다치다]. ㅕ is the contraction of ㅣ and 어. */
export function palatalizeFinal({ kind, final, initial, medial }: Boundary): SoundChange | null {
  if (kind !== 'regular' || (medial !== 'ㅣ' && medial !== 'ㅕ')) return null;
  const [remaining, moved] = splitFinal(final);
  const isAspirated = moved === 'ㄷ' && initial === 'ㅎ';
  const toJamo = PALATAL_BY_ALVEOLAR.get(isAspirated ? 'ㅌ' : moved);
  if (!toJamo || (initial !== SILENT_INITIAL && !isAspirated)) return null;
  return {
    id: 'palatalization',
    fromJamo: moved,
    toJamo,
    triggerJamo: medial,
    final: remaining,
    initial: toJamo,
  };
}
