import type { ExceptionTable } from '@ttobak/korean/src/exceptions/exceptionTable';
import { serializeRecords } from '@ttobak/korean/src/exceptions/sortedRecords';
import { differenceBy } from 'es-toolkit';

import { isPredicate, mergeHeadwords } from './headwords';
import { labelBoundaries } from './labelBoundaries';
import { learnAlternatives } from './learnAlternatives';
import { learnPatterns } from './learnPatterns';
import { listContractedForms } from './listContractedForms';
import { listExceptionWords } from './listExceptionWords';
import { listHomographs } from './listHomographs';
import { listOmittedLinkingS } from './listOmittedLinkingS';
import {
  isLoanword,
  listConstituents,
  listLoanwords,
  listModifiers,
  listNouns,
  listStems,
} from './listWords';
import { pronounceBySpelling } from './pronounceBySpelling';
import type { Row } from './readRows';

/**
 * A loanword has no listed pronunciation. Reading it as spelled keeps Sino-Korean patterns out of
 * 월드컵. Speakers differ on ㄴ before ㄹ: 온라인 is [올라인] or [온나인].
 */
function pronounceLoanword(entry: Row): Row {
  return {
    ...entry,
    expected: [
      pronounceBySpelling(entry.text),
      pronounceBySpelling(entry.text, 'liquidNasalization'),
    ],
  };
}

/** `learnerRows` come from `dictionary-entries.tsv` and `largeRows` from `dictionary-large.tsv`. */
export function buildExceptionTable(learnerRows: Row[], largeRows: Row[]): ExceptionTable {
  const entries = learnerRows.filter(({ text }) => /^[가-힣]+$/.test(text));
  const pronouncedEntries = entries.map((entry) =>
    isLoanword(entry) ? pronounceLoanword(entry) : entry,
  );
  const examples = mergeHeadwords(pronouncedEntries, largeRows).flatMap(labelBoundaries);
  const contractedForms = entries.filter(isPredicate).flatMap(listContractedForms);
  const contractedExamples = differenceBy(contractedForms, entries, ({ text }) => text).flatMap(
    labelBoundaries,
  );
  const wordExamples = [...examples, ...contractedExamples, ...listOmittedLinkingS(examples)];
  const constituents = serializeRecords(listConstituents(entries));
  const predictors = {
    patterns: serializeRecords(learnPatterns(examples)),
    alternatives: serializeRecords(learnAlternatives(wordExamples, constituents)),
    constituents,
  };
  const lexicon = {
    stems: serializeRecords(listStems(entries)),
    modifiers: serializeRecords(listModifiers(entries)),
  };
  return {
    ...predictors,
    words: serializeRecords(listExceptionWords(wordExamples, predictors)),
    homographs: serializeRecords(listHomographs(examples, entries, lexicon)),
    ...lexicon,
    loanwords: serializeRecords(listLoanwords(entries)),
    nouns: serializeRecords(listNouns(entries)),
  };
}
