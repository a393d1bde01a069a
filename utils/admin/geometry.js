import { getSignedArea, isPointInPolygon } from '../polygon';

/** @typedef {import('../polygon').Point} Point */

/** A tap that misses the plan by this share of its width still counts as on its edge. */
const EDGE_TOLERANCE = 0.02;
/** A line whose slope is smaller than this, about 4 degrees, is meant to be straight. */
const STRAIGHT_SLOPE = 0.07;

const clamp = (value, max) => Math.min(Math.max(value, 0), max);
const getEdges = (polygon) =>
  polygon.map((corner, index) => [corner, polygon[(index + 1) % polygon.length]]);

export function getDistance(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Returns `point` on the plan of `floor`, or null if it is clearly outside. */
export function snapToPlan(point, floor) {
  const snapped = { x: clamp(point.x, floor.widthM), y: clamp(point.y, floor.heightM) };
  return getDistance(point, snapped) <= floor.widthM * EDGE_TOLERANCE ? snapped : null;
}

/** Makes a nearly horizontal or vertical line from `anchor` to `point` exactly so. */
export function alignPoint(point, anchor) {
  const width = Math.abs(point.x - anchor.x);
  const height = Math.abs(point.y - anchor.y);
  if (height < width * STRAIGHT_SLOPE) return { x: point.x, y: anchor.y };
  if (width < height * STRAIGHT_SLOPE) return { x: anchor.x, y: point.y };
  return point;
}

/** Returns `count` evenly spaced points from `first` to `last`; `count` is at least 2. */
export function distributePoints([first, last], count) {
  return Array.from({ length: count }, (_, index) => {
    const fraction = index / (count - 1);
    return {
      x: first.x + (last.x - first.x) * fraction,
      y: first.y + (last.y - first.y) * fraction,
    };
  });
}

/** Appends `point`, aligned with the two corners that it connects to. */
export function appendCorner(corners, point) {
  if (corners.length === 0) return [point];
  return [...corners, alignPoint(alignPoint(point, corners.at(-1)), corners[0])];
}

/** Inserts `point` into the edge that it lengthens least. */
export function insertCorner(corners, point) {
  const detours = getEdges(corners).map(
    ([start, end]) => getDistance(start, point) + getDistance(point, end) - getDistance(start, end),
  );
  const index = detours.indexOf(Math.min(...detours)) + 1;
  return [...corners.slice(0, index), point, ...corners.slice(index)];
}

function isSeparatedBy([start, end], [a, b]) {
  return getSignedArea([start, end, a]) * getSignedArea([start, end, b]) < 0;
}

export function isSelfCrossing(corners) {
  const edges = getEdges(corners);
  const isNeighbour = (edge, other) => edge[1] === other[0] || edge[0] === other[1];
  return edges.some((edge, index) =>
    edges
      .slice(index + 1)
      .some(
        (other) =>
          !isNeighbour(edge, other) && isSeparatedBy(edge, other) && isSeparatedBy(other, edge),
      ),
  );
}

/** Returns the smallest of `zones` that contains `point`. */
export function findZoneAt(zones, point) {
  const getArea = (zone) => Math.abs(getSignedArea(zone.polygon));
  return zones
    .filter((zone) => isPointInPolygon(point, zone.polygon))
    .sort((a, b) => getArea(a) - getArea(b))[0];
}
