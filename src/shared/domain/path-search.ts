import {
  type DistanceMatrix,
  findRelocation,
  findReversal,
  MIN_GAIN,
  type Move,
  type Path,
  swapSegments,
} from './path-moves';

/** With fewer nodes, at most one lies between the fixed ends. */
const MIN_NODE_COUNT = 4;
const PERTURBATIONS_PER_NODE = 4;
/**
 * Caps perturbations times nodes, which the run time is proportional to. A
 * deadline would do the same, but the result would depend on the device.
 */
const MAX_WORK = 2500;

/**
 * Iterated local search for a short path from the first node to the last. The
 * result is deterministic, and no longer than the nodes in their given order.
 */
export function searchShortPath(distances: DistanceMatrix): Path {
  const nodes = distances.map((_, node) => node);
  if (nodes.length < MIN_NODE_COUNT) {
    return nodes;
  }
  const perturbationCount = Math.min(
    PERTURBATIONS_PER_NODE * nodes.length,
    MAX_WORK / nodes.length,
  );
  const getRandomInteger = createRandomGenerator();
  let bestPath = improvePath(distances, { path: nodes, changedNodes: nodes });
  let bestLength = getPathLength(distances, bestPath);
  for (let iteration = 0; iteration < perturbationCount; iteration++) {
    const cuts = chooseCuts(nodes.length, getRandomInteger);
    const path = improvePath(distances, swapSegments(bestPath, cuts));
    const length = getPathLength(distances, path);
    if (length < bestLength - MIN_GAIN) {
      bestPath = path;
      bestLength = length;
    }
  }
  return bestPath;
}

/** Applies shortening moves until none is left, looking only where edges have changed. */
function improvePath(distances: DistanceMatrix, lastMove: Move): Path {
  let { path } = lastMove;
  // A Set's iterator also visits the values that are added during the loop.
  const pendingNodes = new Set(lastMove.changedNodes);
  for (const node of pendingNodes) {
    pendingNodes.delete(node);
    const index = path.indexOf(node);
    const move =
      findReversal(distances, path, index) ??
      findRelocation(distances, path, index);
    if (move) {
      path = move.path;
      move.changedNodes.forEach(changedNode => pendingNodes.add(changedNode));
    }
  }
  return path;
}

function getPathLength(distances: DistanceMatrix, path: Path): number {
  return path.reduce(
    (length, node, index) =>
      length + distances[path[index - 1] ?? node]![node]!,
    0,
  );
}

/** Returns three distinct indexes from 1 to `nodeCount` - 1, ascending. */
function chooseCuts(
  nodeCount: number,
  getRandomInteger: (limit: number) => number,
): number[] {
  const cuts = new Set<number>();
  while (cuts.size < 3) {
    cuts.add(1 + getRandomInteger(nodeCount - 1));
  }
  return [...cuts].sort((a, b) => a - b);
}

/** The Park-Miller generator with a fixed seed. It returns integers from 0 to `limit` - 1. */
function createRandomGenerator(): (limit: number) => number {
  let state = 1;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}
