import fc from 'fast-check';

import { getBounds } from '../polygon';
import { getBoxCorners, isBoxInBox } from './box';
import {
  centreCamera,
  fitCamera,
  frameCamera,
  getFloorPoint,
  getOrientation,
  getVisibleCentre,
  interpolateCamera,
  orientCamera,
  panCamera,
  zoomCamera,
} from './camera';
import { createProjection, projectPoint, projectPolygon } from './projection';

const FLOOR = { widthM: 26, heightM: 38 };
const VIEWPORT = { width: 390, height: 600, topInset: 0, bottomInset: 80 };
const ORIENTATIONS = [getOrientation(false), ...[0, 1, 2, 3].map((n) => getOrientation(true, n))];
const FITTED = fitCamera(getOrientation(false), VIEWPORT, FLOOR);

const closeToPoint = ({ x, y }) => ({ x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });
const project = (camera, point, viewport = VIEWPORT) =>
  projectPoint(createProjection(camera, viewport), point);

describe.each(ORIENTATIONS)('with bearing $bearing and pitch $pitch', (orientation) => {
  const fitted = fitCamera(orientation, VIEWPORT, FLOOR);

  test('fitting shows the whole floor above the bottom inset', () => {
    const corners = getBoxCorners({ left: 0, top: 0, right: 26, bottom: 38 });

    const bounds = getBounds(projectPolygon(createProjection(fitted, VIEWPORT), corners));

    expect(isBoxInBox(bounds, { left: 0, top: 0, right: 390, bottom: 520 })).toBe(true);
  });

  test('a point on the lower edge is centred above an open sheet', () => {
    const viewport = { ...VIEWPORT, bottomInset: 440 };

    const camera = centreCamera(fitted, viewport, { x: 3, y: 38 });

    expect(project(camera, { x: 3, y: 38 }, viewport)).toEqual(closeToPoint({ x: 195, y: 80 }));
  });

  test('panning moves the plan with the finger', () => {
    const before = project(fitted, { x: 5, y: 5 });

    const camera = panCamera(fitted, VIEWPORT, FLOOR, { x: 20, y: -10 });

    const expected = { x: before.x + 20, y: before.y - 10 };
    expect(project(camera, { x: 5, y: 5 })).toEqual(closeToPoint(expected));
  });

  test('no pan moves the visible centre off the floor', () => {
    const offsets = fc.record({
      x: fc.integer({ min: -9000, max: 9000 }),
      y: fc.integer({ min: -9000, max: 9000 }),
    });
    fc.assert(
      fc.property(offsets, (offset) => {
        const camera = panCamera(fitted, VIEWPORT, FLOOR, offset);

        const centre = getFloorPoint(camera, VIEWPORT, getVisibleCentre(VIEWPORT));

        expect(Math.abs(centre.x - 13)).toBeLessThan(13.001);
        expect(Math.abs(centre.y - 19)).toBeLessThan(19.001);
      }),
      { seed: 1 },
    );
  });

  test('zooming keeps the focal point stationary', () => {
    const focalPoint = { x: 170, y: 230 };

    const camera = zoomCamera(fitted, VIEWPORT, FLOOR, 2, focalPoint);

    const floorPoint = getFloorPoint(fitted, VIEWPORT, focalPoint);
    expect(project(camera, floorPoint)).toEqual(closeToPoint(focalPoint));
  });
});

test('zooming stops at the scale limits', () => {
  const zoomBy = (factor) => zoomCamera(FITTED, VIEWPORT, FLOOR, factor, { x: 0, y: 0 }).scale;

  expect(zoomBy(1000)).toBe(100);
  expect(zoomBy(0.001)).toBeCloseTo(FITTED.scale * 0.8);
});

test('a sheet that covers the whole viewport leaves the fitted scale positive', () => {
  const camera = fitCamera(getOrientation(false), { ...VIEWPORT, bottomInset: 700 }, FLOOR);

  expect(camera.scale).toBeGreaterThan(0);
});

test('switching to 3D keeps the centre', () => {
  const flat = centreCamera(FITTED, VIEWPORT, { x: 4, y: 30 });

  const tilted = orientCamera(flat, VIEWPORT, FLOOR, getOrientation(true));

  expect(project(tilted, { x: 4, y: 30 })).toEqual(closeToPoint(getVisibleCentre(VIEWPORT)));
});

test('an animated zoom keeps its focal point stationary', () => {
  const focalPoint = { x: 100, y: 200 };
  const zoomed = zoomCamera(FITTED, VIEWPORT, FLOOR, 4, focalPoint);

  const halfway = interpolateCamera(FITTED, zoomed, 0.5);

  const floorPoint = getFloorPoint(FITTED, VIEWPORT, focalPoint);
  expect(project(halfway, floorPoint)).toEqual(closeToPoint(focalPoint));
});

test('an animated rotation takes the shorter direction', () => {
  const halfway = interpolateCamera({ ...FITTED, bearing: 1.5 * Math.PI }, FITTED, 0.5);

  expect(halfway.bearing).toBeCloseTo(-Math.PI / 4);
});

test('a frame around a corner shows no more than a margin beyond the floor', () => {
  const viewport = { width: 350, height: 120, topInset: 0, bottomInset: 0 };

  const camera = frameCamera({ x: 26, y: 0 }, 20, viewport, FLOOR);

  expect(project(camera, { x: 26, y: 0 }, viewport)).toEqual(closeToPoint({ x: 334, y: 16 }));
});
