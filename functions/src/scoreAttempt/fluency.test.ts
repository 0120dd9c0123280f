import { getFluency } from './fluency';

test.each([
  ['a natural pace', [[0, 2000]], 10, 100],
  ['a late start', [[5000, 7000]], 10, 100],
  [
    'a pause between phrases',
    [
      [0, 1000],
      [1500, 2500],
    ],
    10,
    100,
  ],
  [
    'a pause of 1 s',
    [
      [0, 1000],
      [2000, 3000],
    ],
    10,
    94,
  ],
  ['half the slowest natural pace', [[0, 6000]], 9, 60],
  ['a drawn-out short word', [[0, 2000]], 2, 100],
  [
    'a pause of 12 s',
    [
      [0, 1000],
      [13_000, 14_000],
    ],
    10,
    0,
  ],
])('scores %s', (_name, ranges, syllableCount, expected) => {
  const segments = ranges.map(([startMs, endMs]) => ({ startMs, endMs }));
  expect(getFluency(segments, syllableCount)).toBe(expected);
});
