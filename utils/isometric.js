const UNIT = { x: 13.4, y: 7.7, z: 15 };

/** Projects a scene point, with `z` pointing up, to SVG coordinates. */
export function projectPoint(x, y, z = 0) {
  return { x: (x - y) * UNIT.x, y: (x + y) * UNIT.y - z * UNIT.z };
}

function formatPolygon(corners) {
  return corners
    .map((corner) => projectPoint(...corner))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

/** Returns the SVG `points` of each face of a box whose lowest back corner is at `x`, `y`, `z`. */
export function projectBox({ x, y, z = 0, width, depth, height = 0 }) {
  const [back, right, front, left] = [
    [x, y],
    [x + width, y],
    [x + width, y + depth],
    [x, y + depth],
  ];
  const top = z + height;
  const formatSide = (from, to) =>
    formatPolygon([
      [...from, z],
      [...to, z],
      [...to, top],
      [...from, top],
    ]);
  return {
    top: formatPolygon([back, right, front, left].map((corner) => [...corner, top])),
    frontLeft: formatSide(left, front),
    frontRight: formatSide(front, right),
    backLeft: formatSide(back, left),
    backRight: formatSide(back, right),
  };
}
