/**
 * A string of `key value,` records sorted by key. It is searched in place, so loading it builds no
 * object. Keys and values contain neither separator.
 */
export type SortedRecords = string;

/** Sorts before every character of a key, so a key sorts before the keys that it prefixes. */
const KEY_TERMINATOR = ' ';
const RECORD_TERMINATOR = ',';
const RECORD_TERMINATOR_CODE = RECORD_TERMINATOR.charCodeAt(0);

export function serializeRecords(records: ReadonlyMap<string, string>): SortedRecords {
  return [...records]
    .map(([key, value]) => key + KEY_TERMINATOR + value + RECORD_TERMINATOR)
    .sort()
    .join('');
}

/** Negative if `key` sorts before the key of the record at `recordOffset`; zero if they are equal. */
function compareKey(key: string, records: SortedRecords, recordOffset: number): number {
  for (let index = 0; index < key.length; index++) {
    const difference = key.charCodeAt(index) - records.charCodeAt(recordOffset + index);
    if (difference !== 0) return difference;
  }
  return records[recordOffset + key.length] === KEY_TERMINATOR ? 0 : -1;
}

/** Binary search for the value of `key`. */
export function findValue(records: SortedRecords, key: string): string | undefined {
  let low = 0;
  let high = records.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    let recordOffset = middle;
    while (recordOffset > 0 && records.charCodeAt(recordOffset - 1) !== RECORD_TERMINATOR_CODE) {
      recordOffset--;
    }
    const order = compareKey(key, records, recordOffset);
    if (order === 0) {
      const valueOffset = recordOffset + key.length + 1;
      return records.slice(valueOffset, records.indexOf(RECORD_TERMINATOR, valueOffset));
    }
    if (order < 0) high = recordOffset;
    else low = middle + 1;
  }
  return undefined;
}

export function hasKey(records: SortedRecords, key: string): boolean {
  return findValue(records, key) !== undefined;
}
