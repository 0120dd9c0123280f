import { findBestPath } from './viterbi';

const MISMATCH_LOG_LIKELIHOOD = -10;

/** One frame for each entry, in which that one of three states is the most likely. */
function createFrames(bestStateIndexes) {
  return bestStateIndexes.map((bestIndex) =>
    Float32Array.from([0, 1, 2], (index) => (index === bestIndex ? 0 : MISMATCH_LOG_LIKELIHOOD)),
  );
}

function createArc(fromNode, stateIndexes, penalty = 0) {
  return { fromNode, toNode: fromNode + 1, stateIndexes, penalty };
}

test('puts the boundary between arcs where the most likely state changes', () => {
  const arcs = [createArc(0, [0, 1]), createArc(1, [2])];

  expect(findBestPath(arcs, createFrames([0, 1, 1, 2, 2]))).toEqual([
    { arc: arcs[0], startFrame: 0, endFrame: 3 },
    { arc: arcs[1], startFrame: 3, endFrame: 5 },
  ]);
});

test('an empty arc consumes no frame', () => {
  const emptyArc = createArc(0, []);
  const path = findBestPath([createArc(0, [0]), createArc(1, [1]), emptyArc], createFrames([1, 1]));

  expect(path[0]).toEqual({ arc: emptyArc, startFrame: 0, endFrame: 0 });
});

test.each([
  { penalty: 19, expectedStateIndex: 1 },
  { penalty: 21, expectedStateIndex: 0 },
])(
  'weighs a log-likelihood gain of 20 against a penalty of $penalty',
  ({ penalty, expectedStateIndex }) => {
    const [{ arc }] = findBestPath(
      [createArc(0, [0]), createArc(0, [1], penalty)],
      createFrames([1, 1]),
    );

    expect(arc.stateIndexes).toEqual([expectedStateIndex]);
  },
);

test('returns no path when there are fewer frames than states', () => {
  expect(findBestPath([createArc(0, [0, 1, 2])], createFrames([0, 1]))).toEqual([]);
});
