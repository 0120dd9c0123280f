import { SILENT_INITIAL } from '../jamo';
import { createJamoMap } from './consonants';
import { reduceFinal } from './soundChange';
import type { Boundary, SoundChange } from './types';

const NEUTRAL_FINALS = createJamoMap('ㄲㅋㅅㅆㅈㅊㅌㅎㅍ', 'ㄱㄱㄷㄷㄷㄷㄷㄷㅂ');
const SIMPLIFIED_CLUSTERS = createJamoMap('ㄳㄵㄶㄼㄽㄾㅀㅄㄺㄻㄿ', 'ㄱㄴㄴㄹㄹㄹㄹㅂㄱㅁㅂ');
const LETTER_NAME_FINALS = createJamoMap('ㄷㅈㅊㅌㅎㅋㅍ', 'ㅅㅅㅅㅅㅅㄱㅂ');

/** Articles 13 and 14: a final keeps its value before the vowel of a particle, ending or suffix. */
function isLinkedUnchanged({ kind, initial }: Boundary): boolean {
  return initial === SILENT_INITIAL && kind !== 'compound' && kind !== 'pause';
}

/** Articles 9 and 15: 옷 [옫], 겉옷 [거돋]. */
export function neutralizeFinal(boundary: Boundary): SoundChange | null {
  const neutralFinal = NEUTRAL_FINALS.get(boundary.final);
  if (!neutralFinal || isLinkedUnchanged(boundary)) return null;
  return reduceFinal('neutralization', boundary, neutralFinal);
}

/** Articles 10 and 11: 값 [갑], 닭 [닥], with the exceptions 밟다 [밥따] and 맑게 [말께]. */
export function simplifyCluster(boundary: Boundary): SoundChange | null {
  const { kind, final, initial } = boundary;
  let spokenFinal = SIMPLIFIED_CLUSTERS.get(final);
  if (!spokenFinal || isLinkedUnchanged(boundary)) return null;
  if (kind === 'bilabialCluster') spokenFinal = 'ㅂ';
  if (kind === 'regular' && final === 'ㄺ' && initial === 'ㄱ') spokenFinal = 'ㄹ';
  return reduceFinal('clusterSimplification', boundary, spokenFinal);
}

/** Article 16: 디귿이 [디그시], 키읔이 [키으기]. */
export function changeLetterNameFinal(boundary: Boundary): SoundChange | null {
  const spokenFinal = boundary.kind === 'letterName' && LETTER_NAME_FINALS.get(boundary.final);
  return spokenFinal ? reduceFinal('letterName', boundary, spokenFinal) : null;
}
