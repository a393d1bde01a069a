import { getBounds, isPointInPolygon } from '../polygon';
import { createBox, getBoxCentre, getBoxCorners, intersectBoxes } from './box';

const ZONE_PADDING = 3;
const ROW_FRACTIONS = [0, 1, 0.15, 0.85, 0.3, 0.7, 0.5];
const COLUMN_FRACTIONS = [0, 0.5, 1];
const COUNT_OFFSETS = [0, 1, -1];
/** Desks outside every zone are counted per cell of a grid with this many cells a side. */
const UNZONED_GRID_SIZE = 4;

function getNamePositions({ outline, bounds }, area, { width, height }, prefersCentre) {
  const visible = intersectBoxes(bounds, area);
  const marginX = width / 2 + 2 * ZONE_PADDING;
  const marginY = height / 2 + ZONE_PADDING;
  const spanX = visible.right - visible.left - 2 * marginX;
  const spanY = visible.bottom - visible.top - 2 * marginY;
  if (spanX < 0 || spanY < 0) return [];

  const positions = ROW_FRACTIONS.flatMap((row) =>
    COLUMN_FRACTIONS.map((column) => ({
      x: visible.left + marginX + spanX * column,
      y: visible.top + marginY + spanY * row,
    })),
  );
  const centre = getBoxCentre(visible);
  return (prefersCentre ? [centre, ...positions] : positions).filter((position) =>
    getBoxCorners(createBox(position, width, height)).every((corner) =>
      isPointInPolygon(corner, outline),
    ),
  );
}

/** A zone's name stays inside its outline. A room's zone is named by the room's pin instead. */
export function createZoneNameRequests(placedZones, area, isTilted) {
  return placedZones
    .filter(({ isRoom }) => !isRoom)
    .map((placedZone) => ({
      key: placedZone.zone.id,
      text: placedZone.zone.name.toUpperCase(),
      kind: 'zone',
      isLeftAligned: !isTilted,
      getPositions: (size) => getNamePositions(placedZone, area, size, isTilted),
    }));
}

function getGroupKey({ zoneId, x, y }, floor) {
  if (zoneId) return zoneId;
  const column = Math.floor((x / floor.widthM) * UNZONED_GRID_SIZE);
  const row = Math.floor((y / floor.heightM) * UNZONED_GRID_SIZE);
  return row * (UNZONED_GRID_SIZE + 1) + column;
}

/** Counts the free desks of each zone, including those outside the viewport. */
export function groupDesks(pins, floor) {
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
  return [...groups.values()].map(({ key, desks, freeCount }) => ({
    key,
    freeCount,
    corners: getBoxCorners(getBounds(desks)),
  }));
}

/** `groups` have their `bounds` on screen. A narrow group gets the number without a word. */
export function createFreeCountRequests(groups, texts) {
  return groups.flatMap(({ key, freeCount, bounds }) => {
    const { x, y } = getBoxCentre(bounds);
    const getPositions = ({ height }) => COUNT_OFFSETS.map((row) => ({ x, y: y + row * height }));
    const request = { key: `count-${key}`, kind: 'count', isEmpty: freeCount === 0, getPositions };
    return [
      {
        ...request,
        text: texts.formatFreeCount(freeCount),
        getPositions: (size) => (size.width < bounds.right - bounds.left ? getPositions(size) : []),
      },
      { ...request, text: String(freeCount) },
    ];
  });
}
