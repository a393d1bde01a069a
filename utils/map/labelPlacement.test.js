import { createBox, getBoxCentre } from './box';
import { placeLabels } from './labelPlacement';
import { measureLabel, shortenDeskName } from './labelText';

const AREA = { left: 0, top: 0, right: 400, bottom: 400 };
const FIRST = { x: 100, y: 100 };
const SECOND = { x: 100, y: 200 };

function createRequest(key, positions, overrides) {
  return { key, text: key, kind: 'name', getPositions: () => positions, ...overrides };
}

const getCentres = (labels) => labels.map(({ box }) => getBoxCentre(box));

test('a label moves to its next position when an obstacle covers the first', () => {
  const labels = placeLabels(
    [createRequest('Birch', [FIRST, SECOND])],
    [createBox(FIRST, 9)],
    AREA,
  );

  expect(getCentres(labels)).toEqual([SECOND]);
});

test('the earlier of two colliding labels wins', () => {
  const labels = placeLabels(
    [createRequest('Birch', [FIRST]), createRequest('Elm', [FIRST])],
    [],
    AREA,
  );

  expect(labels.map(({ text }) => text)).toEqual(['Birch']);
});

test('a label that would cross the edge of the area is dropped', () => {
  expect(placeLabels([createRequest('Birch', [{ x: 5, y: 100 }])], [], AREA)).toEqual([]);
});

test('a required label covers an obstacle when it has no clear position', () => {
  const request = createRequest('You', [FIRST], { isRequired: true });

  expect(getCentres(placeLabels([request], [createBox(FIRST, 9)], AREA))).toEqual([FIRST]);
});

test('a very long name is limited to 130 points', () => {
  expect(measureLabel('Besprechungsraum '.repeat(5), 'name').width).toBe(130);
});

test.each([
  ['Desk 4.12', '4.12'],
  ['Hot desk B7', 'B7'],
  ['Window seat', 'Window seat'],
  ['12', '12'],
])('the desk name "%s" is shortened to "%s"', (name, expected) => {
  expect(shortenDeskName(name)).toBe(expected);
});
