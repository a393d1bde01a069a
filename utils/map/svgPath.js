/**
 * Builders of SVG path data. A shape is written in relative commands from its centre, so
 * `placeShape` can position it and any number of shapes can share one `Path` element.
 */

/** Formats to one decimal place from integers, which convert to text faster than fractions. */
function formatNumber(value) {
  const tenths = Math.round(Math.abs(value) * 10);
  return `${value < 0 ? '-' : ''}${Math.floor(tenths / 10)}.${tenths % 10}`;
}

function formatPoint({ x, y }) {
  return `${formatNumber(x)} ${formatNumber(y)}`;
}

export function placeShape(shape, centre) {
  return `M${formatPoint(centre)}${shape}`;
}

export function createPolylinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(points) {
  return `${createPolylinePath(points)}Z`;
}

export function createCircleShape(radius) {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

export function createRoundedSquareShape(radius) {
  const corner = Math.round(radius * 0.6);
  const side = 2 * (radius - corner);
  const arc = `a${corner} ${corner} 0 0 1`;
  return (
    `m${corner - radius} ${-radius}h${side}${arc} ${corner} ${corner}` +
    `v${side}${arc} ${-corner} ${corner}h${-side}${arc} ${-corner} ${-corner}` +
    `v${-side}${arc} ${corner} ${-corner}z`
  );
}

export function createSlashShape(radius) {
  const offset = Math.round(radius * 7) / 10;
  return `m${-offset} ${offset}l${2 * offset} ${-2 * offset}`;
}

/** Appends `path` to the entry `key` of the object `paths`. */
export function appendPath(paths, key, path) {
  paths[key] = (paths[key] ?? '') + path;
}
