import { createResource, generateFloor } from '../../dev/generatedFloor';
import { getOrientation } from './camera';
import { getFocusScale, getLevelOfDetail, measureDeskSpacing } from './levelOfDetail';

test('desk spacing is the distance between neighbouring desks', () => {
  expect(measureDeskSpacing(generateFloor(100).resources)).toBeCloseTo(1.8);
});

test('one pair of stacked desks does not change the spacing', () => {
  const { resources } = generateFloor(100);

  expect(measureDeskSpacing([...resources, { ...resources[0] }])).toBeCloseTo(1.8);
});

test.each([[[]], [[createResource()]]])('a floor without neighbours has 3 m spacing', (desks) => {
  expect(measureDeskSpacing(desks)).toBe(3);
});

test.each([4, 7, 10, 13, 20, 60])('desk pins do not overlap at scale %d', (scale) => {
  const level = getLevelOfDetail({ scale, pitch: 0 }, 1.8);

  expect(2 * level.pinRadius).toBeLessThan(1.8 * scale);
});

test('desks 9 points apart become dots with free counts', () => {
  const level = getLevelOfDetail({ scale: 5, pitch: 0 }, 1.8);

  expect(level).toMatchObject({ isSelectable: false, hasFreeCounts: true });
});

test.each([false, true])('desks are selectable at the focus scale (3D: %s)', (is3d) => {
  const { pitch } = getOrientation(is3d);

  const level = getLevelOfDetail({ scale: getFocusScale(1.2, pitch), pitch }, 1.2);

  expect(level).toMatchObject({ isSelectable: true, hasDeskLabels: true });
});
