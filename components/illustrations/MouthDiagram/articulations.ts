import type { PhonemePosition } from '@ttobak/korean';

import type { Point } from './geometry';
import { TONGUE_CONTOURS as TONGUE, type TongueContour } from './tongueContours';

export interface Posture {
  tongue: TongueContour;
  /** From 0 (teeth together) to 1 (wide open). */
  jawOpening: number;
  /** From 0 (closed) to 1 (wide open). */
  lipOpening: number;
  /** From -1 (spread) through 0 (relaxed) to 1 (rounded and protruded). */
  lipRounding: number;
}

export interface Constriction {
  point: Point;
  kind: 'closure' | 'narrowing' | 'tap';
}

export type AirflowKind = 'lightPuff' | 'strongPuff' | 'friction' | 'breath' | 'nasal' | 'lateral';

export interface Articulation extends Posture {
  constriction?: Constriction;
  /** `nasal` also lowers the soft palate. Absent for vowels and for tense or unreleased stops. */
  airflow?: AirflowKind;
  isTense?: boolean;
  /** The posture from which a diphthong glides. */
  onglide?: Posture;
}

const BILABIAL: Articulation = {
  tongue: TONGUE.rest,
  jawOpening: 0.2,
  lipOpening: 0,
  lipRounding: 0,
  constriction: { point: [54, 118], kind: 'closure' },
};
const ALVEOLAR: Articulation = {
  tongue: TONGUE.alveolar,
  jawOpening: 0.3,
  lipOpening: 0.35,
  lipRounding: 0,
  constriction: { point: [83, 102], kind: 'closure' },
};
const SIBILANT: Articulation = {
  tongue: TONGUE.alveolarGroove,
  jawOpening: 0.15,
  lipOpening: 0.3,
  lipRounding: 0,
  constriction: { point: [89, 101], kind: 'narrowing' },
  airflow: 'friction',
};
const TAP: Articulation = {
  tongue: TONGUE.alveolarTap,
  jawOpening: 0.45,
  lipOpening: 0.45,
  lipRounding: 0,
  constriction: { point: [90, 97], kind: 'tap' },
};
const LATERAL: Articulation = {
  tongue: TONGUE.lateral,
  jawOpening: 0.4,
  lipOpening: 0.45,
  lipRounding: 0,
  constriction: { point: [96, 91], kind: 'closure' },
  airflow: 'lateral',
};
const ALVEOLO_PALATAL: Articulation = {
  tongue: TONGUE.alveoloPalatal,
  jawOpening: 0.2,
  lipOpening: 0.35,
  lipRounding: 0,
  constriction: { point: [98, 90], kind: 'closure' },
};
const VELAR: Articulation = {
  tongue: TONGUE.velar,
  jawOpening: 0.4,
  lipOpening: 0.45,
  lipRounding: 0,
  constriction: { point: [161, 83], kind: 'closure' },
};
const GLOTTAL: Articulation = {
  tongue: TONGUE.rest,
  jawOpening: 0.5,
  lipOpening: 0.55,
  lipRounding: 0,
  constriction: { point: [191, 216], kind: 'narrowing' },
  airflow: 'breath',
};

const VOWEL_I: Posture = { tongue: TONGUE.i, jawOpening: 0.15, lipOpening: 0.28, lipRounding: -1 };
const VOWEL_E: Posture = { tongue: TONGUE.e, jawOpening: 0.45, lipOpening: 0.5, lipRounding: -0.5 };
const VOWEL_AE: Posture = { ...VOWEL_E, tongue: TONGUE.ae, jawOpening: 0.6, lipOpening: 0.62 };
const VOWEL_A: Posture = { tongue: TONGUE.a, jawOpening: 1, lipOpening: 1, lipRounding: 0 };
const VOWEL_EO: Posture = { tongue: TONGUE.eo, jawOpening: 0.7, lipOpening: 0.7, lipRounding: 0.1 };
const VOWEL_O: Posture = { tongue: TONGUE.o, jawOpening: 0.45, lipOpening: 0.4, lipRounding: 0.85 };
const VOWEL_U: Posture = { tongue: TONGUE.u, jawOpening: 0.2, lipOpening: 0.2, lipRounding: 1 };
const VOWEL_EU: Posture = { ...VOWEL_I, tongue: TONGUE.eu, lipOpening: 0.2, lipRounding: -0.7 };

const ARTICULATIONS: Record<PhonemePosition, Partial<Record<string, Articulation>>> = {
  initial: {
    ㄱ: { ...VELAR, airflow: 'lightPuff' },
    ㄲ: { ...VELAR, isTense: true },
    ㅋ: { ...VELAR, airflow: 'strongPuff' },
    ㄷ: { ...ALVEOLAR, airflow: 'lightPuff' },
    ㄸ: { ...ALVEOLAR, isTense: true },
    ㅌ: { ...ALVEOLAR, airflow: 'strongPuff' },
    ㄴ: { ...ALVEOLAR, airflow: 'nasal' },
    ㅂ: { ...BILABIAL, airflow: 'lightPuff' },
    ㅃ: { ...BILABIAL, isTense: true },
    ㅍ: { ...BILABIAL, airflow: 'strongPuff' },
    ㅁ: { ...BILABIAL, airflow: 'nasal' },
    ㅈ: { ...ALVEOLO_PALATAL, airflow: 'lightPuff' },
    ㅉ: { ...ALVEOLO_PALATAL, isTense: true },
    ㅊ: { ...ALVEOLO_PALATAL, airflow: 'strongPuff' },
    ㅅ: SIBILANT,
    ㅆ: { ...SIBILANT, isTense: true },
    ㄹ: TAP,
    ㅎ: GLOTTAL,
  },
  medial: {
    ㅏ: VOWEL_A,
    ㅐ: VOWEL_AE,
    ㅓ: VOWEL_EO,
    ㅔ: VOWEL_E,
    ㅗ: VOWEL_O,
    ㅜ: VOWEL_U,
    ㅡ: VOWEL_EU,
    ㅣ: VOWEL_I,
    ㅑ: { ...VOWEL_A, onglide: VOWEL_I },
    ㅒ: { ...VOWEL_AE, onglide: VOWEL_I },
    ㅕ: { ...VOWEL_EO, onglide: VOWEL_I },
    ㅖ: { ...VOWEL_E, onglide: VOWEL_I },
    ㅛ: { ...VOWEL_O, onglide: VOWEL_I },
    ㅠ: { ...VOWEL_U, onglide: VOWEL_I },
    ㅘ: { ...VOWEL_A, onglide: VOWEL_O },
    ㅙ: { ...VOWEL_AE, onglide: VOWEL_O },
    ㅚ: { ...VOWEL_E, onglide: VOWEL_O },
    ㅝ: { ...VOWEL_EO, onglide: VOWEL_U },
    ㅞ: { ...VOWEL_E, onglide: VOWEL_U },
    ㅟ: { ...VOWEL_I, onglide: VOWEL_U },
    ㅢ: { ...VOWEL_I, onglide: VOWEL_EU },
  },
  final: {
    ㄱ: VELAR,
    ㄷ: ALVEOLAR,
    ㅂ: BILABIAL,
    ㅇ: { ...VELAR, airflow: 'nasal' },
    ㄴ: { ...ALVEOLAR, airflow: 'nasal' },
    ㅁ: { ...BILABIAL, airflow: 'nasal' },
    ㄹ: LATERAL,
  },
};

/** Throws a RangeError if `jamo` never occurs at `position` in a spoken form. */
export function getArticulation(jamo: string, position: PhonemePosition): Articulation {
  const articulation = ARTICULATIONS[position][jamo];
  if (!articulation) {
    throw new RangeError(`No articulation for jamo "${jamo}" at position "${position}"`);
  }
  return articulation;
}
