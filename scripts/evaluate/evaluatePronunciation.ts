import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { composeSyllable, getPronunciation, romanizeText } from '@ttobak/korean';
import type { ExceptionTable } from '@ttobak/korean/src/exceptions/exceptionTable';
import exceptionTable from '@ttobak/korean/src/exceptions/exceptionTable.generated.json';
import { applyBoundaryKinds, pronounceSyllables } from '@ttobak/korean/src/pronounce';
import type { BoundaryKind } from '@ttobak/korean/src/rules/types';
import { romanize } from 'koroman';

import { buildExceptionTable } from '../generateExceptionTable/buildExceptionTable';
import { pronounceBySpelling } from '../generateExceptionTable/pronounceBySpelling';
import { readRows, type Row } from '../generateExceptionTable/readRows';
import type { Measurement } from '../report';
import { isPronunciationAccepted } from './isPronunciationAccepted';

type Converter = (text: string) => string;

const HASH_BUCKET_COUNT = 10;
const UNSEEN_TARGET_PERCENT = 95.1;
const MAX_TABLE_KILOBYTES = 150;
const NAME_CATEGORIES = ['personal-name', 'administrative-unit'];
/** Words that differ only by these suffixes share a lemma: 발전, 발전하다, 발전적. */
const DERIVATIONAL_SUFFIX = /(?<=..)(?:하다|되다|시키다|스럽다|스레|롭다|거리다|대다|이다|히|적)$/;

function extractLetters(text: string): string {
  return text.toLowerCase().replace(/[^가-힣a-z]/g, '');
}

/** The percentage of `rows` whose output equals a permitted variant, ignoring all but letters. */
function computeAccuracy(rows: Row[], convert: Converter): number {
  const correctRows = rows.filter(({ text, expected }) =>
    expected.map(extractLetters).includes(extractLetters(convert(text))),
  );
  return (100 * correctRows.length) / rows.length;
}

function measureAccuracy(
  name: string,
  rows: Row[],
  convert: Converter,
  targetPercent?: number,
): Measurement {
  const accuracy = computeAccuracy(rows, convert);
  const value = `${accuracy.toFixed(2)}% of ${rows.length}`;
  if (targetPercent === undefined) return { name, value };
  return {
    name,
    value,
    target: { description: `${targetPercent}%`, isMet: accuracy >= targetPercent },
  };
}

function isHeldOut({ text }: Row): boolean {
  const lemma = text.replace(DERIVATIONAL_SUFFIX, '');
  return createHash('sha256').update(lemma).digest().readUInt32BE() % HASH_BUCKET_COUNT === 0;
}

/** The pronunciation of `word` for each combination of its accepted boundary kinds. */
function listReadings(word: string, table: ExceptionTable): string[] {
  const syllables = pronounceSyllables(word, table);
  const writtenSyllables = syllables.map(({ written }) => written);
  let combinations: BoundaryKind[][] = [[]];
  for (const { boundaryKinds } of syllables) {
    combinations = combinations.flatMap((kinds) => boundaryKinds.map((kind) => [...kinds, kind]));
  }
  return combinations.map((kinds) =>
    applyBoundaryKinds(writtenSyllables, (index) => [kinds[index - 1]])
      .map(composeSyllable)
      .join(''),
  );
}

/** Reports both rates, because accepting every reading would maximize the first. */
function measureAcceptance(name: string, rows: Row[], table: ExceptionTable): Measurement {
  let acceptedCount = 0;
  let falseAcceptanceCount = 0;
  for (const { text, expected } of rows) {
    const permittedReadings = expected.map(extractLetters);
    const readings = listReadings(text, table);
    if (readings.some((reading) => permittedReadings.includes(reading))) acceptedCount++;
    if (readings.some((reading) => !permittedReadings.includes(reading))) falseAcceptanceCount++;
  }
  const [acceptedPercent, falseAcceptancePercent] = [acceptedCount, falseAcceptanceCount].map(
    (count) => ((100 * count) / rows.length).toFixed(2),
  );
  return {
    name,
    value: `${acceptedPercent}% of ${rows.length}; an unlisted reading accepted in ${falseAcceptancePercent}%`,
  };
}

/** Rebuilds the table without a tenth of the lemmas, and measures it on those. */
function measureUnseenWords(dataDirectory: string): Measurement[] {
  const table = buildExceptionTable(
    readRows(dataDirectory, 'dictionary-entries.tsv').filter((row) => !isHeldOut(row)),
    readRows(dataDirectory, 'dictionary-large.tsv').filter((row) => !isHeldOut(row)),
  );
  return ['dictionary.tsv', 'dictionary-large.tsv'].flatMap((fileName) => {
    const rows = readRows(dataDirectory, fileName).filter(isHeldOut);
    const accuracy = computeAccuracy(rows, (text) =>
      pronounceSyllables(text, table).map(composeSyllable).join(''),
    );
    const baselineAccuracy = computeAccuracy(rows, pronounceBySpelling);
    const targetPercent = Math.max(UNSEEN_TARGET_PERCENT, (100 + baselineAccuracy) / 2);
    const accuracyMeasurement = {
      name: `Unseen words of ${fileName}`,
      value: `${accuracy.toFixed(2)}% of ${rows.length}; spelling rules alone ${baselineAccuracy.toFixed(2)}%`,
      target: {
        description: `${UNSEEN_TARGET_PERCENT}% and half the errors of spelling rules alone`,
        isMet: accuracy >= targetPercent,
      },
    };
    return [
      accuracyMeasurement,
      measureAcceptance(
        `Unseen words of ${fileName} with the dictionary's reading accepted`,
        rows,
        table,
      ),
    ];
  });
}

function measureVariantCoverage(rows: Row[]): Measurement {
  const coveredRows = rows.filter(({ text, expected }) =>
    expected.every((variant) => isPronunciationAccepted(text, extractLetters(variant))),
  );
  return {
    name: 'Rows of dictionary.tsv and standard-rules.tsv with every permitted variant accepted',
    value: `${coveredRows.length} of ${rows.length}`,
  };
}

function measureTableSize(): Measurement {
  const kilobytes = gzipSync(JSON.stringify(exceptionTable)).length / 1000;
  return {
    name: 'Exception table, gzipped',
    value: `${kilobytes.toFixed(0)} KB`,
    target: {
      description: `at most ${MAX_TABLE_KILOBYTES} KB`,
      isMet: kilobytes <= MAX_TABLE_KILOBYTES,
    },
  };
}

export function evaluatePronunciation(dataDirectory: string): Measurement[] {
  const dictionaryRows = readRows(dataDirectory, 'dictionary.tsv');
  const conjugationRows = readRows(dataDirectory, 'conjugations.tsv');
  const standardRows = readRows(dataDirectory, 'standard-rules.tsv');
  const romanizationRows = readRows(dataDirectory, 'romanization.tsv').filter(
    ({ category }) => !NAME_CATEGORIES.includes(category),
  );
  return [
    ...measureUnseenWords(dataDirectory),
    measureAccuracy("dictionary.tsv (the table's source)", dictionaryRows, getPronunciation, 99.5),
    measureAccuracy('conjugations.tsv', conjugationRows, getPronunciation, 99),
    measureAccuracy('standard-rules.tsv', standardRows, getPronunciation, 97.5),
    measureVariantCoverage([...dictionaryRows, ...standardRows]),
    measureAccuracy('Romanization', romanizationRows, romanizeText, 98),
    measureAccuracy('Romanization by koroman', romanizationRows, (text) => romanize(text)),
    measureTableSize(),
  ];
}
