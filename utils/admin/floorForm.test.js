import { getTranslator } from '../../locales';
import { parseFloorSize, suggestNameAndLevel } from './floorForm';
import { formatFloorSize, hasSameShape, rescaleLayout } from './floorSize';

const { t } = getTranslator('en');
const FLOORS = [{ level: 3 }, { level: 4 }];

test.each([
  [{}, [], { name: 'Floor 1', level: 1 }],
  [{}, FLOORS, { name: 'Floor 5', level: 5 }],
  [{ level: 0 }, FLOORS, { name: 'Ground floor', level: 0 }],
  [{ name: '27th floor' }, FLOORS, { name: '27th floor', level: 27 }],
  [{ name: 'Level -2' }, FLOORS, { name: 'Level -2', level: -2 }],
  [{ name: 'Suite 900' }, FLOORS, { name: 'Suite 900', level: 5 }],
  [{ name: 'Floor 2', level: 1 }, FLOORS, { name: 'Floor 2', level: 1 }],
])('completes %j above %j as %j', (input, floors, expectedValues) => {
  expect(suggestNameAndLevel(input, floors, t)).toEqual(expectedValues);
});

test('derives the height from the aspect ratio of the plan', () => {
  expect(parseFloorSize('30,5', { aspectRatio: 0.5 })).toEqual({ widthM: 30.5, heightM: 61 });
});

test('has no size for an invalid width', () => {
  expect(parseFloorSize('0', { aspectRatio: 0.5 })).toBeNull();
});

test('formats a size with the decimal separator of the language', () => {
  expect(formatFloorSize({ widthM: 26, heightM: 38.54 }, 'de')).toBe('26 × 38,5 m');
});

test('rescales pins and zone corners along both axes', () => {
  const layout = { resources: [{ id: 'a', x: 5, y: 10 }], zones: [{ polygon: [{ x: 10, y: 0 }] }] };

  const result = rescaleLayout(layout, { widthM: 10, heightM: 20 }, { widthM: 30, heightM: 40 });

  expect(result).toEqual({
    resources: [{ id: 'a', x: 15, y: 20 }],
    zones: [{ polygon: [{ x: 30, y: 0 }] }],
  });
});

test('tells a scaled plan from one with another shape', () => {
  const size = { widthM: 26, heightM: 38 };
  expect(hasSameShape(size, { widthM: 52, heightM: 76.1 })).toBe(true);
  expect(hasSameShape(size, { widthM: 26, heightM: 30 })).toBe(false);
});
