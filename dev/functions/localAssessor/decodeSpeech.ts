import type { TextAnalysis } from '@ttobak/korean';

import { createDecodingGraph, type DecodingArc } from './decodingGraph';
import { findBestPath, type Segment } from './viterbi';

const WEAK_EDIT_PENALTY = 20;
const STRONG_EDIT_PENALTY = 80;
const MIN_MATCHED_FRACTION = 0.5;

function isMatch({ arc: { label } }: Segment<DecodingArc>): boolean {
  return label !== undefined && label.recognizedJamo === label.expectedPhoneme?.jamo;
}

/**
 * A weak bias toward the reference shows whether the speech is that text at all, but misrecognizes
 * many correct phones. If it is, a second pass with a strong bias keeps only the clear errors.
 */
export function decodeSpeech(
  { syllables, phonemes }: TextAnalysis,
  logLikelihoods: Float32Array[],
): Segment<DecodingArc>[] {
  const path = findBestPath(createDecodingGraph(syllables, WEAK_EDIT_PENALTY), logLikelihoods);
  if (path.filter(isMatch).length < MIN_MATCHED_FRACTION * phonemes.length) return path;
  return findBestPath(createDecodingGraph(syllables, STRONG_EDIT_PENALTY), logLikelihoods);
}
