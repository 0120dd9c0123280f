import { composeSyllable, PHONEME_POSITIONS } from '@ttobak/korean';
import { chunk, groupBy } from 'es-toolkit';

import type { ArcLabel, DecodingArc } from './decodingGraph';

function spellSyllable(labels: ArcLabel[]): string {
  const [initial, medial, final] = labels.map((label) => label.recognizedJamo ?? '');
  return composeSyllable({ initial: initial || 'ㅇ', medial, final });
}

/** Spells a decoded path in Hangul as it sounds: 감사합니다 is 감사함니다. */
export function spellTranscript(arcs: DecodingArc[]): string {
  const labels = arcs.flatMap((arc) => arc.label ?? []);
  return Object.values(groupBy(labels, (label) => label.wordIndex))
    .map((wordLabels) => chunk(wordLabels, PHONEME_POSITIONS.length).map(spellSyllable).join(''))
    .join(' ');
}
