import fc from 'fast-check';

import { generateFloor } from '../../dev/generatedFloor';
import { centreCamera, getOrientation } from './camera';
import { findNearestTarget } from './hitTest';
import { createPins } from './pinState';
import { projectPoint } from './projection';
import { analyseLayout, buildScene } from './scene';

const LEFT = { x: 100, y: 100, radius: 7 };
const RIGHT = { x: 130, y: 100, radius: 7 };

test('a tap between two pins hits the nearer one', () => {
  expect(findNearestTarget([LEFT, RIGHT], { x: 114, y: 100 }, 22)).toBe(LEFT);
  expect(findNearestTarget([LEFT, RIGHT], { x: 116, y: 100 }, 22)).toBe(RIGHT);
});

test('a tap beyond minRadius hits nothing', () => {
  expect(findNearestTarget([LEFT], { x: 100, y: 123 }, 22)).toBeNull();
});

test('a tap on a marker hits it, not the dot beneath it', () => {
  const dot = { x: 110, y: 100, radius: 2 };
  const marker = { x: 100, y: 100, radius: 13 };

  expect(findNearestTarget([dot, marker], { x: 110, y: 100 }, 22)).toBe(marker);
});

test('a tap on a projected desk hits that desk, in either view and any rotation', () => {
  const { floor, zones, resources } = generateFloor(100);
  const layout = analyseLayout(floor, zones, resources);
  const pins = createPins({ resources });
  const viewport = { width: 390, height: 600, topInset: 0, bottomInset: 0 };
  const desks = fc.constantFrom(...resources.filter(({ type }) => type === 'desk'));
  const scales = fc.integer({ min: 14, max: 100 });

  fc.assert(
    fc.property(desks, scales, fc.boolean(), fc.nat(3), (desk, scale, is3d, turnCount) => {
      const orientation = getOrientation(is3d, turnCount);
      const camera = centreCamera({ x: 0, y: 0, scale, ...orientation }, viewport, desk);
      const scene = buildScene({ layout, pins, camera, viewport, texts: {} });

      const target = findNearestTarget(scene.placedPins, projectPoint(scene.projection, desk), 22);

      expect(target.pin.resource).toBe(desk);
    }),
    { seed: 1 },
  );
});
