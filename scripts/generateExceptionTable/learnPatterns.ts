import { REGULAR_CODE } from '@ttobak/korean/src/exceptions/exceptionTable';
import { PATTERN_TEMPLATES } from '@ttobak/korean/src/exceptions/patterns';
import { groupBy, maxBy, sumBy, uniq } from 'es-toolkit';

import { RARE_RANK } from './headwords';
import type { Example } from './labelBoundaries';

interface Prediction {
  example: Example;
  codes: string;
}

/**
 * A pattern that can match inside other words must correct this much more weight than it breaks:
 * one word of the learner's dictionary or two rare words.
 */
const MIN_GENERAL_GAIN = 2;
const LEARNER_WORD_WEIGHT = 2;

function sumCorrectWeight(predictions: Prediction[], replacementCodes?: string): number {
  return sumBy(predictions, ({ example, codes }) => {
    if ((replacementCodes ?? codes) !== example.codes) return 0;
    return example.rank === RARE_RANK ? 1 : LEARNER_WORD_WEIGHT;
  });
}

function selectCodes(predictions: Prediction[]): string | undefined {
  const candidates = uniq(predictions.map(({ example }) => example.codes));
  const bestCodes = maxBy(candidates, (codes) => sumCorrectWeight(predictions, codes));
  const gain = sumCorrectWeight(predictions, bestCodes) - sumCorrectWeight(predictions);
  return gain >= MIN_GENERAL_GAIN ? bestCodes : undefined;
}

/**
 * Learns a decision list, as hyphenation patterns are learned: each template, from the lowest
 * precedence to the highest, records only corrections to the templates before it.
 */
export function learnPatterns(examples: Example[]): Map<string, string> {
  const patterns = new Map<string, string>();
  const predictions = examples.map((example) => ({ example, codes: REGULAR_CODE }));
  for (const getKey of PATTERN_TEMPLATES.toReversed()) {
    const groups = groupBy(predictions, ({ example }) => getKey(example.boundary));
    for (const [key, group] of Object.entries(groups)) {
      const codes = selectCodes(group);
      if (!codes) continue;
      patterns.set(key, codes);
      for (const prediction of group) prediction.codes = codes;
    }
  }
  return patterns;
}
