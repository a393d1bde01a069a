import { createRectangle } from '../../dev/generatedFloor';
import { createWalls, sortWallsIntoLayers } from './walls';

const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));
const DIAMOND = toPoints([
  [50, 0],
  [100, 30],
  [50, 60],
  [0, 30],
]);

function createLayerLookup(walls) {
  const layers = sortWallsIntoLayers(walls);
  return (wall) => layers.findIndex((layer) => layer.includes(wall));
}

test.each([
  ['clockwise', DIAMOND],
  ['anticlockwise', [...DIAMOND].reverse()],
])('the lower walls of a %s outline face the viewer', (_, outline) => {
  const facingWalls = createWalls(outline, 10, 'open').filter((wall) => wall.isFacingViewer);

  expect(facingWalls.map(({ start, end }) => start.y + end.y)).toEqual([90, 90]);
});

test('walls that run in different directions have different shades', () => {
  const shades = createWalls(DIAMOND, 10, 'open').map((wall) => wall.shade);

  expect(shades).toEqual(['dark', 'light', 'dark', 'light']);
});

test('a short wall is drawn over a long one although its midpoint is higher on screen', () => {
  const longWall = { start: { x: 0, y: 0 }, end: { x: 200, y: 100 }, height: 20 };
  const shortWall = { start: { x: 10, y: 15 }, end: { x: 30, y: 25 }, height: 20 };

  const getLayer = createLayerLookup([shortWall, longWall]);

  expect(getLayer(shortWall)).toBeGreaterThan(getLayer(longWall));
});

test('the walls of a concave zone are drawn back to front', () => {
  const outline = toPoints([
    [0, 0],
    [100, 0],
    [100, 10],
    [20, 10],
    [20, 20],
    [100, 20],
    [100, 30],
    [0, 30],
  ]);
  const walls = createWalls(outline, 15, 'open');

  const getLayer = createLayerLookup(walls);

  expect([walls[0], walls[2], walls[4], walls[6]].map(getLayer)).toEqual([0, 1, 2, 3]);
});

test("on a shared edge, the nearer zone's wall is drawn last", () => {
  const fartherWalls = createWalls(createRectangle(0, 0, 50, 50), 10, 'free');
  const nearerWalls = createWalls(createRectangle(0, 50, 50, 50), 10, 'booked');

  const getLayer = createLayerLookup([...nearerWalls, ...fartherWalls]);

  expect(getLayer(nearerWalls[0])).toBeGreaterThan(getLayer(fartherWalls[2]));
});

test('every wall of overlapping zones is drawn once, in at most five layers', () => {
  const walls = Array.from({ length: 12 }, (_, index) =>
    DIAMOND.map(({ x, y }) => ({ x: x + index * 7, y: y + (index % 5) * 4 })),
  ).flatMap((outline) => createWalls(outline, 30, 'open'));

  const layers = sortWallsIntoLayers(walls);

  expect(layers.flat()).toHaveLength(walls.length);
  expect(layers.length).toBeLessThanOrEqual(5);
});
