/** @typedef {{widthM: number, heightM: number}} FloorSize */

const ASPECT_RATIO_TOLERANCE = 0.02;

export function formatMetres(value, language, maximumFractionDigits = 1) {
  const options = { maximumFractionDigits, useGrouping: false };
  return new Intl.NumberFormat(language, options).format(value);
}

/** Returns "26 × 38.5 m". */
export function formatFloorSize({ widthM, heightM }, language) {
  return `${formatMetres(widthM, language)} × ${formatMetres(heightM, language)} m`;
}

/** @returns {FloorSize} */
export function getFloorSize(widthM, aspectRatio) {
  return { widthM, heightM: widthM / aspectRatio };
}

export function getAspectRatio({ widthM, heightM }) {
  return widthM / heightM;
}

export function hasSameShape(size, otherSize) {
  return Math.abs(getAspectRatio(size) / getAspectRatio(otherSize) - 1) < ASPECT_RATIO_TOLERANCE;
}

/** Previews the server's rescaling: every point keeps its position relative to the plan's edges. */
export function rescaleLayout({ zones, resources }, oldSize, newSize) {
  const scalePoint = (point) => ({
    ...point,
    x: (point.x * newSize.widthM) / oldSize.widthM,
    y: (point.y * newSize.heightM) / oldSize.heightM,
  });
  return {
    zones: zones.map((zone) => ({ ...zone, polygon: zone.polygon.map(scalePoint) })),
    resources: resources.map(scalePoint),
  };
}
