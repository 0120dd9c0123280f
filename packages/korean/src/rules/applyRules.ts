import type { SyllableJamo } from '../jamo';
import { mergeFinalH, mergeInitialH, mergeSuffixH } from './aspiration';
import { insertN, lateralizeNasal, nasalizeLiquid, nasalizeStop } from './assimilation';
import { changeLetterNameFinal, neutralizeFinal, simplifyCluster } from './finals';
import { linkFinal, palatalizeFinal } from './liaison';
import { mergeLinkingS, tensifyInitial } from './tensification';
import type { BoundaryKind, ConsonantPair, Rule, SoundChange } from './types';

/** In order of application. Each rule receives the output of the rules before it. */
const CONNECTED_RULES: Rule[] = [
  changeLetterNameFinal,
  insertN,
  mergeLinkingS,
  palatalizeFinal,
  mergeFinalH,
  mergeSuffixH,
  simplifyCluster,
  neutralizeFinal,
  mergeInitialH,
  tensifyInitial,
  nasalizeLiquid,
  nasalizeStop,
  lateralizeNasal,
  linkFinal,
];
const PAUSE_RULES: Rule[] = [simplifyCluster, neutralizeFinal];
const OPEN_SYLLABLE_RULES: Rule[] = [tensifyInitial];

export interface SpokenBoundary extends ConsonantPair {
  changes: SoundChange[];
}

function selectRules(final: string, kind: BoundaryKind): Rule[] {
  if (kind === 'pause') return PAUSE_RULES;
  return final === '' ? OPEN_SYLLABLE_RULES : CONNECTED_RULES;
}

/** The spoken consonants between a syllable that ends in `final` and the syllable `next`. */
export function applyRules(final: string, next: SyllableJamo, kind: BoundaryKind): SpokenBoundary {
  const boundary = { kind, writtenFinal: final, final, initial: next.initial, medial: next.medial };
  const changes: SoundChange[] = [];
  for (const rule of selectRules(final, kind)) {
    const change = rule(boundary);
    if (!change) continue;
    boundary.final = change.final;
    boundary.initial = change.initial;
    changes.push(change);
  }
  return { final: boundary.final, initial: boundary.initial, changes };
}
