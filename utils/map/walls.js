import { getSignedArea } from '../polygon';
import { appendPath, createPolygonPath, createPolylinePath } from './svgPath';

/** Each layer costs up to three SVG elements per tone; deeper overlaps share the last layer. */
const MAX_LAYER_COUNT = 5;
const TOLERANCE = 0.01;

/**
 * Returns one wall per edge of the screen polygon `outline`, `height` points high. `start` is the
 * left end of its base. `isFacingViewer` is true when its outer face is the visible one.
 */
export function createWalls(outline, height, tone) {
  const isClockwise = getSignedArea(outline) > 0;
  return outline.map((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const runsRight = from.x < to.x;
    const [start, end] = runsRight ? [from, to] : [to, from];
    const shade = start.y < end.y ? 'dark' : 'light';
    return { start, end, height, tone, shade, isFacingViewer: runsRight !== isClockwise };
  });
}

function getBaseY({ start, end }, x) {
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

function isWhollyAbove(upper, lower) {
  return Math.max(upper.start.y, upper.end.y) < Math.min(lower.start.y, lower.end.y) - lower.height;
}

/** Returns `[back, front]` when one wall covers part of the other on screen, otherwise null. */
function getOcclusion(first, second) {
  if (isWhollyAbove(first, second) || isWhollyAbove(second, first)) return null;
  const left = Math.max(first.start.x, second.start.x);
  const right = Math.min(first.end.x, second.end.x);
  if (right - left < TOLERANCE) return null;

  const leftGap = getBaseY(second, left) - getBaseY(first, left);
  const rightGap = getBaseY(second, right) - getBaseY(first, right);
  // Of two walls on a shared edge, the one that faces the viewer belongs to the farther zone.
  const isSharedEdge = Math.abs(leftGap + rightGap) < TOLERANCE;
  const isFirstBehind = isSharedEdge ? first.isFacingViewer : leftGap + rightGap > 0;
  const [back, front] = isFirstBehind ? [first, second] : [second, first];
  return Math.min(Math.abs(leftGap), Math.abs(rightGap)) < front.height ? [back, front] : null;
}

function findCoveredWalls(walls) {
  const sortedWalls = [...walls].sort((first, second) => first.start.x - second.start.x);
  const coveredWalls = new Map(walls.map((wall) => [wall, []]));
  sortedWalls.forEach((wall, index) => {
    for (let next = index + 1; sortedWalls[next]?.start.x < wall.end.x; next += 1) {
      const occlusion = getOcclusion(wall, sortedWalls[next]);
      if (occlusion) coveredWalls.get(occlusion[1]).push(occlusion[0]);
    }
  });
  return coveredWalls;
}

/**
 * Sorts `walls` into layers, back to front, so that each wall is in a later layer than every wall
 * that it covers. Sorting by midpoint instead fails for long walls and concave zones.
 */
export function sortWallsIntoLayers(walls) {
  const coveredWalls = findCoveredWalls(walls);
  const depths = new Map();

  function getDepth(wall) {
    if (!depths.has(wall)) {
      // The provisional depth ends the recursion when the walls of overlapping zones form a cycle.
      depths.set(wall, 0);
      depths.set(wall, Math.max(-1, ...coveredWalls.get(wall).map(getDepth)) + 1);
    }
    return depths.get(wall);
  }

  const layers = Array.from({ length: MAX_LAYER_COUNT }, () => []);
  for (const wall of walls) layers[Math.min(getDepth(wall), MAX_LAYER_COUNT - 1)].push(wall);
  return layers.filter((layer) => layer.length > 0);
}

/** Returns the path data of `walls` by tone: `light` and `dark` faces, and their top `edges`. */
export function createWallPaths(walls) {
  const paths = { light: {}, dark: {}, edges: {} };
  for (const { start, end, height, tone, shade } of walls) {
    const topStart = { x: start.x, y: start.y - height };
    const topEnd = { x: end.x, y: end.y - height };
    appendPath(paths[shade], tone, createPolygonPath([start, end, topEnd, topStart]));
    appendPath(paths.edges, tone, createPolylinePath([topStart, topEnd]));
  }
  return paths;
}
