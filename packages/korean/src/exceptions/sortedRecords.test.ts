import * as fc from 'fast-check';

import { findValue, serializeRecords } from './sortedRecords';

const keyArbitrary = fc.string({ unit: fc.constantFrom(...'^|$가나'), minLength: 1, maxLength: 3 });

test('finds the same values as a Map', () => {
  const entriesArbitrary = fc.array(fc.tuple(keyArbitrary, fc.constantFrom('', 't', 'rt')));
  const property = fc.property(entriesArbitrary, keyArbitrary, (entries, otherKey) => {
    const map = new Map(entries);
    const records = serializeRecords(map);
    for (const key of [...map.keys(), otherKey]) expect(findValue(records, key)).toBe(map.get(key));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
