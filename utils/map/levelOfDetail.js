const MIN_SPACING_M = 0.6;
const MAX_SPACING_M = 3;
const SPACING_PERCENTILE = 0.1;
const FOCUS_SPACING = 38;

/** Ordered by `minSpacing`, the distance in points between neighbouring desks. */
const LEVELS = [
  { minSpacing: 36, pinRadius: 10, isSelectable: true, hasDeskLabels: true },
  { minSpacing: 18, pinRadius: 7, isSelectable: true },
  { minSpacing: 11, pinRadius: 4.5 },
  { minSpacing: 6, pinRadius: 2.4, hasFreeCounts: true },
  { minSpacing: 0, pinRadius: 1.4, hasFreeCounts: true },
];

function getNeighbourDistance(sortedDesks, index) {
  const desk = sortedDesks[index];
  let distance = MAX_SPACING_M;
  for (const step of [-1, 1]) {
    for (let otherIndex = index + step; sortedDesks[otherIndex]; otherIndex += step) {
      const deltaX = sortedDesks[otherIndex].x - desk.x;
      const deltaY = sortedDesks[otherIndex].y - desk.y;
      if (Math.abs(deltaX) >= distance) break;
      distance = Math.min(distance, Math.sqrt(deltaX * deltaX + deltaY * deltaY));
    }
  }
  return distance;
}

/**
 * The distance in metres between neighbouring desks in the floor's dense areas. A percentile is
 * used so that one misplaced pair does not set the level of detail for the whole floor.
 */
export function measureDeskSpacing(resources) {
  const desks = resources.filter(({ type }) => type === 'desk').sort((a, b) => a.x - b.x);
  if (desks.length === 0) return MAX_SPACING_M;
  const distances = Float64Array.from(desks, (_, index) => getNeighbourDistance(desks, index));
  return Math.max(distances.sort()[Math.floor(desks.length * SPACING_PERCENTILE)], MIN_SPACING_M);
}

/** The points between neighbouring desks at scale 1, averaged over the two screen axes. */
function getUnitSpacing(deskSpacingM, pitch) {
  return (deskSpacingM * (1 + Math.cos(pitch))) / 2;
}

export function getLevelOfDetail(camera, deskSpacingM) {
  const spacing = camera.scale * getUnitSpacing(deskSpacingM, camera.pitch);
  return {
    isSelectable: false,
    hasDeskLabels: false,
    hasFreeCounts: false,
    ...LEVELS.find((level) => spacing >= level.minSpacing),
  };
}

/** The scale at which every desk is labelled and large enough to tap. */
export function getFocusScale(deskSpacingM, pitch) {
  return FOCUS_SPACING / getUnitSpacing(deskSpacingM, pitch);
}
