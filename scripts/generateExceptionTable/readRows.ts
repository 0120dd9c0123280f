import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A row of a file in `pronunciation/`. */
export interface Row {
  text: string;
  /** The permitted variants. Empty for a loanword. */
  expected: string[];
  category: string;
  /** The part of speech in `dictionary-entries.tsv`. */
  partOfSpeech?: string;
  /** The Hanja or foreign spelling in `dictionary-entries.tsv`. */
  origin?: string;
}

export function readLines(dataDirectory: string, fileName: string): string[] {
  const content = readFileSync(path.join(dataDirectory, 'pronunciation', fileName), 'utf8');
  return content.split('\n').filter((line) => line !== '');
}

export function readRows(dataDirectory: string, fileName: string): Row[] {
  const [header, ...rows] = readLines(dataDirectory, fileName).map((line) => line.split('\t'));
  return rows.map((cells) => ({
    text: cells[header.indexOf('text')],
    expected: cells[header.indexOf('expected')].split('|').filter((variant) => variant !== ''),
    category: cells[header.indexOf('category')],
    partOfSpeech: cells[header.indexOf('part_of_speech')],
    origin: cells[header.indexOf('origin')],
  }));
}
