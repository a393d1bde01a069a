import {
  createRectangle,
  createResource,
  generateAvailability,
  generateFloor,
} from '../../dev/generatedFloor';
import { createBox, doBoxesOverlap, isBoxInBox } from './box';
import { fitCamera, getOrientation } from './camera';
import { createPins } from './pinState';
import { analyseLayout, buildScene } from './scene';

const VIEWPORT = { width: 390, height: 600, topInset: 0, bottomInset: 72 };
const TEXTS = { you: 'You', formatFreeCount: (count) => `${count} free` };
const RANGE = { start: 0, end: 1 };
const NO_BOOKINGS = { busy: [], colleagues: [], faults: [] };

function createScene({ floor, zones, resources }, options = {}) {
  const { is3d = false, zoom = 1, availability = NO_BOOKINGS, ownBookings, ...rest } = options;
  const fitted = fitCamera(getOrientation(is3d), VIEWPORT, floor);
  return buildScene({
    layout: analyseLayout(floor, zones, resources),
    pins: createPins({ resources, availability, ownBookings, range: RANGE }),
    camera: { ...fitted, scale: fitted.scale * zoom },
    viewport: VIEWPORT,
    texts: TEXTS,
    ...rest,
  });
}

const getTexts = (scene, kind) =>
  scene.labels.filter((label) => label.kind === kind).map(({ text }) => text);

describe.each([50, 500, 2000])('a floor with %d desks', (deskCount) => {
  const plan = generateFloor(deskCount);
  const availability = generateAvailability(plan.resources, RANGE.start);
  const scenes = [false, true].flatMap((is3d) =>
    [1, 2, 4, 9].map((zoom) => createScene(plan, { is3d, zoom, availability })),
  );

  test('has no label that overlaps another label or a tappable pin', () => {
    const collisions = scenes.flatMap(({ labels, placedPins }) => {
      const boxes = [
        ...labels.map(({ box }) => box),
        ...placedPins
          .filter((pin) => pin.isSelectable)
          .map((pin) => createBox(pin, 2 * pin.radius)),
      ];
      return labels.filter(({ box }) =>
        boxes.some((other) => other !== box && doBoxesOverlap(box, other)),
      );
    });

    expect(collisions).toEqual([]);
  });

  test('has no label that the viewport clips', () => {
    const visibleArea = { left: 0, top: 0, right: 390, bottom: 528 };

    const labels = scenes.flatMap((scene) => scene.labels);

    expect(labels.length).toBeGreaterThan(0);
    expect(labels.filter(({ box }) => !isBoxInBox(box, visibleArea))).toEqual([]);
  });
});

describe('dense desks', () => {
  const plan = generateFloor(500);

  test('show a free count per zone', () => {
    const availability = { ...NO_BOOKINGS, busy: [{ resourceId: 'desk-1', ...RANGE }] };

    const counts = getTexts(createScene(plan, { availability }), 'count');

    expect(counts).toEqual(['49 free', ...Array(9).fill('50 free')]);
  });

  test('are counted when the floor has no zones', () => {
    const resources = plan.resources.map((resource) => ({ ...resource, zoneId: null }));

    const counts = getTexts(createScene({ ...plan, zones: [], resources }), 'count');

    expect(counts.reduce((sum, text) => sum + parseInt(text, 10), 0)).toBe(500);
  });

  test.each([false, true])('add up counts that would collide (3D: %s)', (is3d) => {
    const counts = getTexts(createScene(generateFloor(2000), { is3d }), 'count');

    expect(counts.length).toBeLessThan(40);
    expect(counts.reduce((sum, text) => sum + parseInt(text, 10), 0)).toBe(2000);
  });

  test("keep the member's own desk selectable and labelled", () => {
    const scene = createScene(plan, { ownBookings: [{ resourceId: 'desk-75', ...RANGE }] });

    const selectablePins = scene.placedPins.filter(({ isSelectable }) => isSelectable);
    expect(selectablePins.map(({ pin }) => pin.resource.id)).toContain('desk-75');
    expect(getTexts(scene, 'highlight')).toEqual(['You']);
  });
});

test('a selected desk is labelled with the name of its colleague', () => {
  const colleague = { resourceId: 'desk-25', membershipId: 'mia', displayName: 'Mia Klein' };
  const availability = { ...NO_BOOKINGS, colleagues: [{ ...colleague, ...RANGE }] };

  const scene = createScene(generateFloor(50), { availability, selectedResourceId: 'desk-25' });

  expect(getTexts(scene, 'highlight')).toEqual(['Mia Klein']);
});

test('labels avoid the covered boxes', () => {
  const coveredBoxes = [{ left: 0, top: 0, right: 390, bottom: 600 }];

  expect(createScene(generateFloor(50), { coveredBoxes }).labels).toEqual([]);
});

describe('zones', () => {
  const floor = { widthM: 20, heightM: 20 };
  const zones = [{ id: 'zone', name: 'North', polygon: createRectangle(2, 2, 10, 10) }];
  const room = createResource({ id: 'room', type: 'room', zoneId: 'zone', x: 5, y: 5 });
  const availability = { ...NO_BOOKINGS, busy: [{ resourceId: 'room', ...RANGE }] };

  test("a zone with one room takes the room's state", () => {
    const scene = createScene({ floor, zones, resources: [room] }, { availability });

    expect(Object.keys(scene.zonePaths)).toEqual(['booked']);
  });

  test.each(['room', 'desk'])('a zone with a room and another %s stays open', (type) => {
    const resources = [room, { ...room, id: 'other', type, x: 9 }];

    const scene = createScene({ floor, zones, resources }, { availability });

    expect(Object.keys(scene.zonePaths)).toEqual(['open']);
  });

  test('2D has no walls', () => {
    expect(createScene({ floor, zones, resources: [room] }).wallLayers).toEqual([]);
  });

  test("3D gives a room's zone walls in the room's state", () => {
    const scene = createScene({ floor, zones, resources: [room] }, { is3d: true, availability });

    const tones = scene.wallLayers.flatMap((layer) => Object.keys(layer.edges));
    expect(new Set(tones)).toEqual(new Set(['slab', 'booked']));
  });

  test('3D has a slab without any zone', () => {
    const { wallLayers } = createScene({ floor, zones: [], resources: [] }, { is3d: true });

    expect(wallLayers.map((layer) => Object.keys(layer.edges))).toEqual([['slab']]);
  });
});
