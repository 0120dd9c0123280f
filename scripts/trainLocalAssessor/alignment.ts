import type { Syllable } from '@ttobak/korean';
import { range } from 'es-toolkit';

import {
  computeLogLikelihoods,
  type Gaussian,
} from '../../dev/functions/localAssessor/acousticModel';
import type { CepstralFrame } from '../../dev/functions/localAssessor/features';
import { getPhone, SILENCE_STATE_INDEX } from '../../dev/functions/localAssessor/phones';
import { type Arc, findBestPath } from '../../dev/functions/localAssessor/viterbi';

/** The index of the HMM state of each frame. */
export type Alignment = number[];

function getStateIndexes(syllable: Syllable): number[] {
  return syllable.phonemes.flatMap((phoneme) => getPhone(phoneme).stateIndexes);
}

/** The first alignment: the states of the text share the speech frames equally. */
export function alignUniformly(syllables: Syllable[], cepstra: CepstralFrame[]): Alignment {
  const stateIndexes = syllables.flatMap(getStateIndexes);
  const speechFrameIndexes = range(cepstra.length).filter((index) => cepstra[index].isSpeech);
  const alignment = cepstra.map(() => SILENCE_STATE_INDEX);
  speechFrameIndexes.forEach((frameIndex, rank) => {
    const progress = rank / speechFrameIndexes.length;
    alignment[frameIndex] = stateIndexes[Math.floor(progress * stateIndexes.length)];
  });
  return alignment;
}

/** One arc for each state of the text, with optional silence around each word. */
function createAlignmentGraph(syllables: Syllable[]): Arc[] {
  const optionalSilence = [[SILENCE_STATE_INDEX], []];
  const alternativesByNode = syllables.flatMap((syllable, index) => {
    const states = getStateIndexes(syllable).map((stateIndex) => [[stateIndex]]);
    const isWordEnd = syllables.at(index + 1)?.wordIndex !== syllable.wordIndex;
    return isWordEnd ? [...states, optionalSilence] : states;
  });
  return [optionalSilence, ...alternativesByNode].flatMap((alternatives, fromNode) =>
    alternatives.map((stateIndexes) => ({
      fromNode,
      toNode: fromNode + 1,
      stateIndexes,
      penalty: 0,
    })),
  );
}

export function alignByViterbi(
  syllables: Syllable[],
  features: Float64Array[],
  states: Gaussian[][],
): Alignment {
  const usedIndexes = new Set([SILENCE_STATE_INDEX, ...syllables.flatMap(getStateIndexes)]);
  const usedStates = states.map((mixture, index) => (usedIndexes.has(index) ? mixture : []));
  const logLikelihoods = computeLogLikelihoods(usedStates, features);
  return findBestPath(createAlignmentGraph(syllables), logLikelihoods).flatMap(
    ({ arc, startFrame, endFrame }) => range(startFrame, endFrame).map(() => arc.stateIndexes[0]),
  );
}
