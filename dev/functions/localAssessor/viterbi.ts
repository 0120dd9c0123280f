import { sortBy } from 'es-toolkit';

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

/** The best path that ends in one HMM state of an arc, and the frame at which it entered the arc. */
interface Token {
  score: number;
  startFrame: number;
}

/** The best path that ends at a node. Only the empty path has no last `arc`. */
interface NodePath<TArc extends Arc> extends Token {
  arc: TArc | null;
}

/** Consumes one frame: each state keeps its token or takes that of the state before it. */
function advanceTokens(tokens: Token[], entry: Token, arc: Arc, frame: Float32Array): void {
  for (let index = tokens.length - 1; index >= 0; index--) {
    const token = tokens[index];
    const previous = index === 0 ? entry : tokens[index - 1];
    if (previous.score > token.score) {
      token.score = previous.score;
      token.startFrame = previous.startFrame;
    }
    token.score += frame[arc.stateIndexes[index]];
  }
}

/** `trellis` is indexed by the count of consumed frames, then node. */
function traceBack<TArc extends Arc>(
  trellis: NodePath<TArc>[][],
  lastNode: number,
): Segment<TArc>[] {
  const segments: Segment<TArc>[] = [];
  let endFrame = trellis.length - 1;
  let { arc, startFrame } = trellis[endFrame][lastNode];
  while (arc) {
    segments.unshift({ arc, startFrame, endFrame });
    endFrame = startFrame;
    ({ arc, startFrame } = trellis[endFrame][arc.fromNode]);
  }
  return segments;
}

/**
 * Returns the most likely path from node 0 to the last node that consumes every frame,
 * or an empty array when there are too few frames for any path.
 */
export function findBestPath<TArc extends Arc>(
  arcs: TArc[],
  logLikelihoods: Float32Array[],
): Segment<TArc>[] {
  const lastNode = Math.max(...arcs.map((arc) => arc.toNode));
  // In this order a node is final before any empty arc leaves it.
  const arcStates = sortBy(arcs, ['fromNode']).map((arc) => ({
    arc,
    tokens: arc.stateIndexes.map(() => ({ score: -Infinity, startFrame: 0 })),
  }));

  const trellis: NodePath<TArc>[][] = [];
  for (let frameCount = 0; frameCount <= logLikelihoods.length; frameCount++) {
    const paths = new Array<NodePath<TArc>>(lastNode + 1);
    paths.fill({ score: -Infinity, startFrame: 0, arc: null });
    if (frameCount === 0) paths[0] = { score: 0, startFrame: 0, arc: null };

    for (const { arc, tokens } of arcStates) {
      if (frameCount > 0) {
        const startFrame = frameCount - 1;
        const entry = { score: trellis[startFrame][arc.fromNode].score, startFrame };
        advanceTokens(tokens, entry, arc, logLikelihoods[startFrame]);
      }
      const exit =
        tokens.length > 0
          ? tokens[tokens.length - 1]
          : { score: paths[arc.fromNode].score, startFrame: frameCount };
      const score = exit.score - arc.penalty;
      if (score > paths[arc.toNode].score) {
        paths[arc.toNode] = { score, startFrame: exit.startFrame, arc };
      }
    }
    trellis.push(paths);
  }
  return traceBack(trellis, lastNode);
}
