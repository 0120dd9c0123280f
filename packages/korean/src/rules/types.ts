import type { AppliedRule } from '../types';

/**
 * What spelling does not show about the boundary between two syllables.
 * - `regular`: inside a morpheme, or before a particle, ending or suffix.
 * - `pause`: no sound change crosses the boundary.
 * - `compound`: the final ends a word of its own (맛없다, 꽃 위, 닭고기, 여덟도).
 * - `bilabialCluster`: ㄼ keeps ㅂ (밟다).
 * - Any other kind enables the rule with the same id.
 */
export type BoundaryKind =
  | 'regular'
  | 'pause'
  | 'compound'
  | 'bilabialCluster'
  | 'letterName'
  | 'liquidNasalization'
  | 'stemTensification'
  | 'modifierTensification'
  | 'lexicalTensification'
  | 'nInsertion'
  | 'linkingS';

/** The consonants that meet between two syllables. */
export interface ConsonantPair {
  final: string;
  initial: string;
}

export interface Boundary extends ConsonantPair {
  kind: BoundaryKind;
  /** `final` before any rule changed it. */
  writtenFinal: string;
  /** The vowel after `initial`. */
  medial: string;
}

/** A rule's description of its change, and the consonants after it. */
export type SoundChange = Omit<AppliedRule, 'syllableIndexes'> & ConsonantPair;

/** Returns null where the rule does not apply. */
export type Rule = (boundary: Boundary) => SoundChange | null;
