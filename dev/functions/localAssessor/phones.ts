import { FINALS, INITIALS, MEDIALS, type PhonemePosition } from '@ttobak/korean';
import { range } from 'es-toolkit';

const STATES_PER_PHONE = 3;

/** Vowels that most speakers do not distinguish share one phone. */
const MERGED_VOWELS: Partial<Record<string, string>> = { ㅐ: 'ㅔ', ㅒ: 'ㅖ', ㅙ: 'ㅞ', ㅚ: 'ㅞ' };

const JAMO_BY_POSITION: [PhonemePosition, readonly string[]][] = [
  ['initial', INITIALS],
  ['medial', MEDIALS.filter((jamo) => !(jamo in MERGED_VOWELS))],
  ['final', FINALS],
];

export interface Phone {
  position: PhonemePosition;
  jamo: string;
  /** Indexes into `AcousticModel.states`, in spoken order. */
  stateIndexes: number[];
}

/** A change to this list or its order requires retraining the model. */
export const PHONES: Phone[] = JAMO_BY_POSITION.flatMap(([position, jamoList]) =>
  jamoList.map((jamo) => ({ position, jamo })),
).map((phone, index) => ({
  ...phone,
  stateIndexes: range(index * STATES_PER_PHONE, (index + 1) * STATES_PER_PHONE),
}));

export const SILENCE_STATE_INDEX = PHONES.length * STATES_PER_PHONE;
export const STATE_COUNT = SILENCE_STATE_INDEX + 1;

export function getPhone({ position, jamo }: Pick<Phone, 'position' | 'jamo'>): Phone {
  const mergedJamo = MERGED_VOWELS[jamo] ?? jamo;
  const phone = PHONES.find((entry) => entry.position === position && entry.jamo === mergedJamo);
  if (!phone) throw new Error(`No phone has position "${position}" and jamo "${jamo}"`);
  return phone;
}
