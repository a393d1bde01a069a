/**
 * Orthographic projection between floor coordinates (metres) and screen coordinates (points).
 *
 * @typedef {object} Camera
 * @property {number} x Floor position shown at the viewport's centre.
 * @property {number} y
 * @property {number} scale Points per metre.
 * @property {number} bearing Clockwise rotation of the floor, in radians.
 * @property {number} pitch Tilt in radians; 0 looks straight down.
 *
 * @typedef {{width: number, height: number, topInset: number, bottomInset: number}} Viewport
 *   The insets are the heights that controls and sheets cover.
 */

/**
 * Returns the affine matrix (`a` to `f`, as in SVG) and `rise`, the points that one metre of
 * height takes on screen.
 */
export function createProjection(camera, viewport) {
  'worklet';
  const verticalScale = camera.scale * Math.cos(camera.pitch);
  const a = camera.scale * Math.cos(camera.bearing);
  const b = verticalScale * Math.sin(camera.bearing);
  const c = -camera.scale * Math.sin(camera.bearing);
  const d = verticalScale * Math.cos(camera.bearing);
  return {
    a,
    b,
    c,
    d,
    e: viewport.width / 2 - a * camera.x - c * camera.y,
    f: viewport.height / 2 - b * camera.x - d * camera.y,
    rise: camera.scale * Math.sin(camera.pitch),
  };
}

export function projectPoint({ a, b, c, d, e, f }, { x, y }) {
  'worklet';
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function unprojectPoint({ a, b, c, d, e, f }, { x, y }) {
  'worklet';
  const determinant = a * d - b * c;
  return {
    x: (d * (x - e) - c * (y - f)) / determinant,
    y: (a * (y - f) - b * (x - e)) / determinant,
  };
}

export function projectPolygon(projection, polygon) {
  return polygon.map((point) => projectPoint(projection, point));
}
