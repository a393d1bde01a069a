import { getBounds } from '../polygon';
import { doBoxesOverlap, getBoxCentre, getBoxCorners, intersectBoxes } from './box';
import { projectPolygon } from './projection';

/** Desks outside every zone are counted per cell of a grid with this many cells a side. */
const UNZONED_GRID_SIZE = 4;
/** Counts that are closer than this on both axes, in points, are added up. */
const MERGE_DISTANCE = { x: 66, y: 36 };
/** Where a count may move to avoid a marker, nearest first. */
const LABEL_OFFSETS = [0, -12, 12, -24, 24]
  .flatMap((x) => [0, -10, 10, -20, 20, -30, 30].map((y) => ({ x, y })))
  .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

function getGroupKey({ zoneId, x, y }, floor) {
  if (zoneId) return zoneId;
  const column = Math.floor((x / floor.widthM) * UNZONED_GRID_SIZE);
  const row = Math.floor((y / floor.heightM) * UNZONED_GRID_SIZE);
  return row * (UNZONED_GRID_SIZE + 1) + column;
}

/** Groups the desks whose state is known by zone, including those outside the viewport. */
function groupDesks(pins, floor) {
  const groups = new Map();
  for (const { resource, state } of pins) {
    if (resource.type === 'desk' && state !== 'neutral') {
      const key = getGroupKey(resource, floor);
      if (!groups.has(key)) groups.set(key, { key, desks: [], freeCount: 0 });
      const group = groups.get(key);
      group.desks.push(resource);
      if (state === 'free') group.freeCount += 1;
    }
  }
  return [...groups.values()];
}

function areClose(first, second) {
  return (
    Math.abs(first.x - second.x) < MERGE_DISTANCE.x &&
    Math.abs(first.y - second.y) < MERGE_DISTANCE.y
  );
}

function mergeCounts(first, second) {
  const deskCount = first.deskCount + second.deskCount;
  const getMean = (axis) =>
    (first[axis] * first.deskCount + second[axis] * second.deskCount) / deskCount;
  const freeCount = first.freeCount + second.freeCount;
  return { key: first.key, x: getMean('x'), y: getMean('y'), deskCount, freeCount };
}

/** Returns `counts` and `count`, merged until none is close to another. */
function addCount(counts, count) {
  const neighbour = counts.find((other) => areClose(other, count));
  if (!neighbour) return [...counts, count];
  const otherCounts = counts.filter((other) => other !== neighbour);
  return addCount(otherCounts, mergeCounts(neighbour, count));
}

/** Returns a label request with the free desks of each zone that is visible in `area`. */
export function createFreeCountRequests({ pins, floor, projection, texts }, area) {
  const zoneCounts = groupDesks(pins, floor).flatMap(({ key, desks, freeCount }) => {
    const bounds = getBounds(projectPolygon(projection, getBoxCorners(getBounds(desks))));
    if (!doBoxesOverlap(bounds, area)) return [];
    const centre = getBoxCentre(intersectBoxes(bounds, area));
    return [{ key, ...centre, deskCount: desks.length, freeCount }];
  });

  return zoneCounts.reduce(addCount, []).map(({ key, x, y, freeCount }) => ({
    key: `count-${key}`,
    text: texts.formatFreeCount(freeCount),
    kind: 'count',
    isEmpty: freeCount === 0,
    isRequired: true,
    getPositions: () => LABEL_OFFSETS.map((offset) => ({ x: x + offset.x, y: y + offset.y })),
  }));
}
