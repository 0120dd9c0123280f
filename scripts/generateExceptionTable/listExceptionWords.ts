import { predictCodes, type PredictionTable } from '@ttobak/korean/src/boundaries/predictCodes';
import { decodeKinds } from '@ttobak/korean/src/exceptions/exceptionTable';
import { serializeRecords } from '@ttobak/korean/src/exceptions/sortedRecords';
import { applyRules } from '@ttobak/korean/src/rules/applyRules';
import { uniq } from 'es-toolkit';

import { findKindCode, type Example } from './labelBoundaries';
import { listWordCorrections } from './listWordCorrections';

/** A listed word must get exactly its readings, so an added alternative is a misprediction. */
function isMispredicted({ boundary, codes }: Example, table: PredictionTable): boolean {
  // Kinds with the same sound get the same code, as they do in `codes`.
  const predictedCodes = uniq(
    decodeKinds(predictCodes(boundary, table)).map((kind) =>
      findKindCode(boundary, applyRules(boundary.previous.final, boundary.next, kind)),
    ),
  ).join('');
  return predictedCodes !== codes;
}

function listMispredictedWords(examples: Example[], table: PredictionTable): Map<string, string> {
  const corrections = listWordCorrections(examples, (example) => isMispredicted(example, table));
  return new Map(corrections.map(([key, { codes }]) => [key, codes]));
}

/**
 * The words of `examples` that `predictCodes` gets wrong. It takes two passes, because the
 * prediction for a compound reads the records of its constituents.
 */
export function listExceptionWords(
  examples: Example[],
  table: Omit<PredictionTable, 'words'>,
): Map<string, string> {
  const words = listMispredictedWords(examples, { ...table, words: '' });
  const compounds = listMispredictedWords(examples, { ...table, words: serializeRecords(words) });
  return new Map([...words, ...compounds]);
}
