/** @typedef {{x: number, y: number}} Point */
/** @typedef {{left: number, top: number, right: number, bottom: number}} Box */

/** Even-odd test; `polygon` may be concave. */
export function isPointInPolygon(point, polygon) {
  let isInside = false;
  let previous = polygon[polygon.length - 1];
  for (const current of polygon) {
    const spansPoint = current.y > point.y !== previous.y > point.y;
    if (spansPoint) {
      const fraction = (point.y - current.y) / (previous.y - current.y);
      if (point.x < current.x + fraction * (previous.x - current.x)) isInside = !isInside;
    }
    previous = current;
  }
  return isInside;
}

/** Positive when the vertices run clockwise in a coordinate system whose y axis points down. */
export function getSignedArea(polygon) {
  const doubleArea = polygon.reduce((sum, current, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + current.x * next.y - next.x * current.y;
  }, 0);
  return doubleArea / 2;
}

/** @returns {Box} */
export function getBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}
