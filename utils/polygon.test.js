import { getBounds, getSignedArea, isPointInPolygon } from './polygon';

const L_SHAPE = [
  { x: 0, y: 0 },
  { x: 4, y: 0 },
  { x: 4, y: 2 },
  { x: 2, y: 2 },
  { x: 2, y: 5 },
  { x: 0, y: 5 },
];

test('a point in an arm of a concave polygon is inside it', () => {
  expect(isPointInPolygon({ x: 1, y: 4 }, L_SHAPE)).toBe(true);
});

test('a point in the notch of a concave polygon is outside it', () => {
  expect(isPointInPolygon({ x: 3, y: 4 }, L_SHAPE)).toBe(false);
});

test('the sign of the area follows the winding order', () => {
  expect(getSignedArea(L_SHAPE)).toBe(14);
  expect(getSignedArea([...L_SHAPE].reverse())).toBe(-14);
});

test('the bounds enclose every vertex', () => {
  expect(getBounds(L_SHAPE)).toEqual({ left: 0, top: 0, right: 4, bottom: 5 });
});
