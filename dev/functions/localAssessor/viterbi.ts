import { range, sortBy } from 'es-toolkit';

const NO_ARC = -1;

/** An edge of an acyclic graph: `fromNode` is less than `toNode`. */
export interface Arc {
  fromNode: number;
  toNode: number;
  /** A left-to-right HMM. Each state consumes at least one frame; an empty arc consumes none. */
  stateIndexes: number[];
  /** Subtracted from the log-likelihood of a path that takes this arc. */
  penalty: number;
}

export interface Segment<TArc extends Arc> {
  arc: TArc;
  startFrame: number;
  /** Exclusive. */
  endFrame: number;
}

interface SearchArc extends Arc {
  /** Where the arc's entry state, which consumes no frame, is stored. Its HMM states follow. */
  stateOffset: number;
}

/** The best path to each of a list of nodes or HMM states. */
interface BestPaths {
  scores: Float64Array;
  /** The last arc of each path, and the frame at which the path entered it. */
  arcIndexes: Int32Array;
  startFrames: Int32Array;
}

function createBestPaths(length: number): BestPaths {
  return {
    scores: new Float64Array(length).fill(-Infinity),
    arcIndexes: new Int32Array(length).fill(NO_ARC),
    startFrames: new Int32Array(length),
  };
}

function traceBack<TArc extends Arc>(
  arcs: TArc[],
  trellis: BestPaths[],
  lastNode: number,
): Segment<TArc>[] {
  const segments: Segment<TArc>[] = [];
  let node = lastNode;
  let endFrame = trellis.length - 1;
  while (trellis[endFrame].arcIndexes[node] !== NO_ARC) {
    const arc = arcs[trellis[endFrame].arcIndexes[node]];
    const startFrame = trellis[endFrame].startFrames[node];
    segments.unshift({ arc, startFrame, endFrame });
    node = arc.fromNode;
    endFrame = startFrame;
  }
  return segments;
}

/** Consumes one frame: each state of `arc` keeps its path or takes that of the state before it. */
function advanceStates(
  { stateIndexes, stateOffset }: SearchArc,
  { scores, startFrames }: BestPaths,
  frame: Float32Array,
): void {
  for (let index = stateIndexes.length; index > 0; index--) {
    const state = stateOffset + index;
    if (scores[state - 1] > scores[state]) {
      scores[state] = scores[state - 1];
      startFrames[state] = startFrames[state - 1];
    }
    scores[state] += frame[stateIndexes[index - 1]];
  }
}

/**
 * Returns the most likely path from node 0 to the last node that consumes every frame,
 * or an empty array when there are too few frames for any path.
 */
export function findBestPath<TArc extends Arc>(
  arcs: TArc[],
  logLikelihoods: Float32Array[],
): Segment<TArc>[] {
  // In this order the best path to a node is known before any arc leaves it.
  const sortedArcs = sortBy(arcs, ['fromNode']);
  const lastNode = Math.max(...arcs.map((arc) => arc.toNode));
  let stateCount = 0;
  const searchArcs = sortedArcs.map(({ fromNode, toNode, stateIndexes, penalty }, arcIndex) => {
    const stateOffset = stateCount;
    stateCount += 1 + stateIndexes.length;
    return { fromNode, toNode, stateIndexes, penalty, arcIndex, stateOffset };
  });

  const states = createBestPaths(stateCount);
  // Indexed by the count of consumed frames.
  const trellis = range(logLikelihoods.length + 1).map(() => createBestPaths(lastNode + 1));
  trellis[0].scores[0] = 0;
  trellis.forEach((nodes, frameCount) => {
    for (const arc of searchArcs) {
      if (frameCount > 0) advanceStates(arc, states, logLikelihoods[frameCount - 1]);
      states.scores[arc.stateOffset] = nodes.scores[arc.fromNode] - arc.penalty;
      states.startFrames[arc.stateOffset] = frameCount;

      const lastState = arc.stateOffset + arc.stateIndexes.length;
      if (states.scores[lastState] > nodes.scores[arc.toNode]) {
        nodes.scores[arc.toNode] = states.scores[lastState];
        nodes.startFrames[arc.toNode] = states.startFrames[lastState];
        nodes.arcIndexes[arc.toNode] = arc.arcIndex;
      }
    }
  });
  return traceBack(sortedArcs, trellis, lastNode);
}
