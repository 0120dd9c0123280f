import type { RuleId } from '../types';
import type { ConsonantPair, SoundChange } from './types';

export function changeFinal(
  id: RuleId,
  { final, initial }: ConsonantPair,
  toJamo: string,
): SoundChange {
  return { id, fromJamo: final, toJamo, triggerJamo: initial, final: toJamo, initial };
}

export function changeInitial(
  id: RuleId,
  { final, initial }: ConsonantPair,
  toJamo: string,
): SoundChange {
  return { id, fromJamo: initial, toJamo, triggerJamo: final, final, initial: toJamo };
}

/** A change of the final that no neighbouring jamo causes. */
export function reduceFinal(
  id: RuleId,
  { final, initial }: ConsonantPair,
  toJamo: string,
): SoundChange {
  return { id, fromJamo: final, toJamo, triggerJamo: '', final: toJamo, initial };
}
