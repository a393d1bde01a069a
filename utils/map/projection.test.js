import fc from 'fast-check';

import { createProjection, projectPoint, unprojectPoint } from './projection';

const VIEWPORT = { width: 400, height: 600, topInset: 0, bottomInset: 0 };
const FLAT_CAMERA = { x: 10, y: 20, scale: 10, bearing: 0, pitch: 0 };

const createNumbers = (min, max) => fc.double({ min, max, noNaN: true });
const points = fc.record({ x: createNumbers(0, 500), y: createNumbers(0, 500) });
const cameras = fc.record({
  x: createNumbers(0, 500),
  y: createNumbers(0, 500),
  scale: createNumbers(0.5, 200),
  bearing: createNumbers(-10, 10),
  pitch: createNumbers(0, 1),
});

function project(camera, point) {
  return projectPoint(createProjection(camera, VIEWPORT), point);
}

test('the camera position is at the centre of the viewport', () => {
  expect(project(FLAT_CAMERA, { x: 10, y: 20 })).toEqual({ x: 200, y: 300 });
});

test('one metre takes `scale` points', () => {
  expect(project(FLAT_CAMERA, { x: 11, y: 22 })).toEqual({ x: 210, y: 320 });
});

test('a bearing of a quarter turn rotates the floor clockwise', () => {
  const point = project({ ...FLAT_CAMERA, bearing: Math.PI / 2 }, { x: 11, y: 20 });

  expect(point).toEqual({ x: expect.closeTo(200), y: expect.closeTo(310) });
});

test('a pitch of 60 degrees halves vertical distances only', () => {
  const point = project({ ...FLAT_CAMERA, pitch: Math.PI / 3 }, { x: 12, y: 22 });

  expect(point).toEqual({ x: expect.closeTo(220), y: expect.closeTo(310) });
});

test('unprojecting a projected point returns it, for any camera', () => {
  fc.assert(
    fc.property(cameras, points, (camera, point) => {
      const projection = createProjection(camera, VIEWPORT);

      const result = unprojectPoint(projection, projectPoint(projection, point));

      expect(result).toEqual({ x: expect.closeTo(point.x, 6), y: expect.closeTo(point.y, 6) });
    }),
    { seed: 1 },
  );
});
