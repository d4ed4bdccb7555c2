/** Symmetric: `distances[a][b]` is the distance between nodes a and b. */
export type DistanceMatrix = number[][];

/** Nodes in visiting order. The first and the last never move. */
export type Path = number[];

export interface Move {
  path: Path;
  /** The nodes at the ends of the edges that the move replaced. */
  changedNodes: number[];
}

/** A smaller gain may be a rounding error, and accepting those could loop forever. */
export const MIN_GAIN = 1e-6;

const MAX_SEGMENT_LENGTH = 3;

/** 2-opt: the first shorter path that replaces the edge after `index` and one other. */
export function findReversal(
  distances: DistanceMatrix,
  path: Path,
  index: number,
): Move | undefined {
  if (index === path.length - 1) {
    return undefined;
  }
  const fromNode = distances[path[index]!]!;
  const fromNext = distances[path[index + 1]!]!;
  const edgeLength = fromNode[path[index + 1]!]!;
  for (let otherIndex = 0; otherIndex < path.length - 1; otherIndex++) {
    const left = path[otherIndex]!;
    const right = path[otherIndex + 1]!;
    const gain =
      edgeLength +
      distances[left]![right]! -
      fromNode[left]! -
      fromNext[right]!;
    if (gain > MIN_GAIN && otherIndex !== index) {
      const start = Math.min(index, otherIndex) + 1;
      const end = Math.max(index, otherIndex) + 1;
      const reversed = path.slice(start, end).reverse();
      return {
        path: path.slice(0, start).concat(reversed, path.slice(end)),
        changedNodes: [path[index]!, path[index + 1]!, left, right],
      };
    }
  }
  return undefined;
}

/** Or-opt: the first shorter path that moves a few nodes, from `start` on, into another edge. */
export function findRelocation(
  distances: DistanceMatrix,
  path: Path,
  start: number,
): Move | undefined {
  if (start === 0) {
    return undefined;
  }
  const maxEnd = Math.min(start + MAX_SEGMENT_LENGTH, path.length - 1);
  for (let end = start + 1; end <= maxEnd; end++) {
    const move = findSegmentRelocation(distances, path, start, end);
    if (move) {
      return move;
    }
  }
  return undefined;
}

/** The segment is `path.slice(start, end)`, and may be inserted in either direction. */
function findSegmentRelocation(
  distances: DistanceMatrix,
  path: Path,
  start: number,
  end: number,
): Move | undefined {
  const before = path[start - 1]!;
  const after = path[end]!;
  const fromFirst = distances[path[start]!]!;
  const fromLast = distances[path[end - 1]!]!;
  const removalGain =
    fromFirst[before]! + fromLast[after]! - distances[before]![after]!;
  const rest = path.slice(0, start).concat(path.slice(end));
  for (let index = 1; index < rest.length; index++) {
    const left = rest[index - 1]!;
    const right = rest[index]!;
    const maxCost = removalGain + distances[left]![right]! - MIN_GAIN;
    const forwardCost = fromFirst[left]! + fromLast[right]!;
    const backwardCost = fromLast[left]! + fromFirst[right]!;
    if (forwardCost < maxCost || backwardCost < maxCost) {
      const segment = path.slice(start, end);
      if (backwardCost < forwardCost) {
        segment.reverse();
      }
      return {
        path: rest.slice(0, index).concat(segment, rest.slice(index)),
        changedNodes: [before, after, left, right, ...segment],
      };
    }
  }
  return undefined;
}

/** Exchanges the two adjacent segments between three ascending `cuts`, whatever the cost. */
export function swapSegments(path: Path, cuts: number[]): Move {
  const [start, middle, end] = cuts;
  return {
    path: path
      .slice(0, start)
      .concat(
        path.slice(middle, end),
        path.slice(start, middle),
        path.slice(end),
      ),
    changedNodes: cuts.flatMap(cut => [path[cut - 1]!, path[cut]!]),
  };
}
