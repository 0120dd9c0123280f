import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

import { buildExceptionTable } from './buildExceptionTable';
import { readRows } from './readRows';

const OUTPUT_PATH = 'packages/korean/src/exceptions/exceptionTable.generated.json';
const ATTRIBUTION = {
  credit:
    'Derived from 한국어기초사전 and 표준국어대사전 by the National Institute of Korean Language (국립국어원).',
  licence: 'CC BY-SA 2.0 KR, https://creativecommons.org/licenses/by-sa/2.0/kr/',
};

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory) throw new Error('Expected arguments: <data directory>');

const table = buildExceptionTable(
  readRows(dataDirectory, 'dictionary-entries.tsv'),
  readRows(dataDirectory, 'dictionary-large.tsv'),
);
const json = `${JSON.stringify({ ...ATTRIBUTION, ...table }, null, 2)}\n`;
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${OUTPUT_PATH}: ${gzipSync(json).length} bytes gzipped`);
