import {
  alignPoint,
  appendCorner,
  distributePoints,
  findZoneAt,
  insertCorner,
  isSelfCrossing,
  snapToPlan,
} from './geometry';

const createPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const createSquare = (side) => createPoints([0, 0], [side, 0], [side, side], [0, side]);
const FLOOR = { widthM: 26, heightM: 38 };

test.each([
  ['keeps a tap on the plan', { x: 3, y: 4 }, { x: 3, y: 4 }],
  ['moves a near miss onto the edge', { x: -0.3, y: 38.2 }, { x: 0, y: 38 }],
  ['refuses a tap outside', { x: 28, y: 4 }, null],
])('snapToPlan %s', (description, point, expectedPoint) => {
  expect(snapToPlan(point, FLOOR)).toEqual(expectedPoint);
});

test.each([
  ['straightens a nearly horizontal line', { x: 10, y: 0.3 }, { x: 10, y: 0 }],
  ['straightens a nearly vertical line', { x: -0.3, y: 10 }, { x: 0, y: 10 }],
  ['keeps a diagonal', { x: 10, y: 2 }, { x: 10, y: 2 }],
])('alignPoint %s', (description, point, expectedPoint) => {
  expect(alignPoint(point, { x: 0, y: 0 })).toEqual(expectedPoint);
});

test('spaces a row evenly, including both ends', () => {
  const points = distributePoints(createPoints([2, 10], [8, 4]), 3);
  expect(points).toEqual(createPoints([2, 10], [5, 7], [8, 4]));
});

test('four slightly inexact taps give an exact rectangle', () => {
  const taps = createPoints([0, 0], [10, 0.2], [9.8, 10], [0.3, 10.2]);
  expect(taps.reduce(appendCorner, [])).toEqual(createSquare(10));
});

test('inserts a corner into the nearest edge', () => {
  expect(insertCorner(createSquare(10), { x: 12, y: 5 })).toEqual(
    createPoints([0, 0], [10, 0], [12, 5], [10, 10], [0, 10]),
  );
});

test.each([
  ['a line', createPoints([0, 0], [5, 5]), false],
  ['a square', createSquare(10), false],
  ['an L shape', createPoints([0, 0], [4, 0], [4, 6], [10, 6], [10, 10], [0, 10]), false],
  ['a figure of eight', createPoints([0, 0], [10, 0], [0, 10], [10, 10]), true],
])('isSelfCrossing of %s', (description, corners, expectedResult) => {
  expect(isSelfCrossing(corners)).toBe(expectedResult);
});

test('finds the innermost of nested zones', () => {
  const zones = [{ polygon: createSquare(10) }, { polygon: createSquare(4) }];
  expect(findZoneAt(zones, { x: 1, y: 1 })).toBe(zones[1]);
});
