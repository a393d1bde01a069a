import { createPolygonPath, placeShape } from './svgPath';

test.each([
  [12.34, '12.3'],
  [9.96, '10.0'],
  [-0.5, '-0.5'],
  [-120.26, '-120.3'],
])('the coordinate %d is written as %s', (x, expected) => {
  expect(placeShape('h1', { x, y: 0 })).toBe(`M${expected} 0.0h1`);
});

test('a polygon path is closed', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 4, y: 0 },
    { x: 0, y: 3 },
  ];

  expect(createPolygonPath(points)).toBe('M0.0 0.0L4.0 0.0L0.0 3.0Z');
});
