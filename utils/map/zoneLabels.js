import { isPointInPolygon } from '../polygon';
import { createBox, getBoxCentre, getBoxCorners, intersectBoxes } from './box';

const ZONE_PADDING = 3;
const ROW_FRACTIONS = [0, 1, 0.15, 0.85, 0.3, 0.7, 0.5];
const COLUMN_FRACTIONS = [0, 0.5, 1];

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
export function createZoneNameRequests({ camera, level }, placedZones, area) {
  const isTilted = camera.pitch > 0;
  return placedZones
    .filter(({ isRoom }) => !isRoom)
    .map((placedZone) => ({
      key: placedZone.zone.id,
      text: placedZone.zone.name.toUpperCase(),
      kind: 'zone',
      isLeftAligned: !isTilted,
      coversDots: level.hasFreeCounts,
      getPositions: (size) => getNamePositions(placedZone, area, size, isTilted),
    }));
}
