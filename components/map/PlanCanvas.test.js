import { fireEvent, screen } from '@testing-library/react-native';
import {
  createRectangle,
  createResource,
  generateAvailability,
  generateFloor,
} from '../../dev/generatedFloor';
import { createFloor } from '../../test/fixtures';
import {
  advanceTime,
  countSceneViews,
  getShapeCentres,
  panCanvas,
  pinchCanvas,
  renderPlanCanvas,
  tapCanvas,
} from '../../test/planCanvas';
import { createPins } from '../../utils/map/pinState';

// The floor fits the canvas at 10 points per metre, with its centre at (195, 300).
const DESK = createResource({ x: 8.5, y: 9 });
const DESK_POINT = { x: 95, y: 200 };
const PLAN = { floor: createFloor({ widthM: 37, heightM: 38 }), zones: [], resources: [DESK] };

const getPinCentre = () => getShapeCentres('pins-neutral')[0];
const closeToPoint = ({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('taps', () => {
  test('a tap beside a pin reports its resource', async () => {
    const onPinPress = jest.fn();
    await renderPlanCanvas({ ...PLAN, onPinPress });

    await tapCanvas({ x: 110, y: 210 });

    expect(onPinPress).toHaveBeenCalledWith(DESK.id);
  });

  test('while editing, a tap beside a pin reports metres', async () => {
    const onPlanPress = jest.fn();
    await renderPlanCanvas({ ...PLAN, isEditing: true, onPinPress: jest.fn(), onPlanPress });

    await tapCanvas({ x: 115, y: 200 });

    expect(onPlanPress).toHaveBeenCalledWith(closeToPoint({ x: 10.5, y: 9 }));
  });

  test('a tap on dense desks zooms in instead of selecting', async () => {
    const onPinPress = jest.fn();
    await renderPlanCanvas({ ...generateFloor(500), onPinPress });

    await tapCanvas({ x: 195, y: 250 });

    expect(onPinPress).not.toHaveBeenCalled();
    expect(screen.getByText('226')).toBeOnTheScreen();
  });

  test('a double tap zooms in around the finger', async () => {
    await renderPlanCanvas(PLAN);

    await tapCanvas({ x: 105, y: 200 }, 'plan-double-tap');

    expect(getPinCentre()).toEqual(closeToPoint({ x: 83, y: 200 }));
  });
});

describe('camera', () => {
  test('a pan moves the pins', async () => {
    await renderPlanCanvas(PLAN);

    await panCanvas({ x: 200, y: 300 }, { x: 60, y: -30 });

    expect(getPinCentre()).toEqual(closeToPoint({ x: 155, y: 170 }));
  });

  test('React does not render during a pan or a pinch', async () => {
    await renderPlanCanvas(PLAN);

    const commitCounts = [await panCanvas(DESK_POINT, { x: 60, y: -30 }), await pinchCanvas(2)];

    expect(commitCounts).toEqual([0, 0]);
  });

  test('"Show the whole floor" undoes a pinch', async () => {
    await renderPlanCanvas(PLAN);
    await pinchCanvas(1.5);
    expect(getPinCentre()).toEqual(closeToPoint({ x: 45, y: 150 }));

    fireEvent.press(screen.getByRole('button', { name: 'Show the whole floor' }));
    await advanceTime();

    expect(getPinCentre()).toEqual(closeToPoint(DESK_POINT));
  });

  test('a focused pin stays centred above a growing sheet', async () => {
    const { setProps } = await renderPlanCanvas({ ...PLAN, focusPoint: DESK });

    await setProps({ bottomInset: 400 });

    expect(getPinCentre()).toEqual(closeToPoint({ x: 195, y: 100 }));
  });

  test('after a pan, a growing sheet no longer moves the camera', async () => {
    const { setProps } = await renderPlanCanvas({ ...PLAN, focusPoint: DESK });
    await panCanvas({ x: 200, y: 300 }, { x: -40, y: 0 });

    await setProps({ bottomInset: 100 });

    expect(getPinCentre()).toEqual(closeToPoint({ x: 155, y: 300 }));
  });

  test('switching to 3D keeps the selected pin in the centre', async () => {
    const selection = { focusPoint: DESK, selectedResourceId: DESK.id };
    const { setProps } = await renderPlanCanvas({ ...PLAN, ...selection });

    await setProps({ is3d: true });

    expect(screen.getByTestId('walls-slab')).toBeOnTheScreen();
    expect(getShapeCentres('selection-ring')).toEqual([closeToPoint({ x: 195, y: 300 })]);
  });
});

describe('drags', () => {
  test.each([
    ['a pan on the selected pin', DESK.id, 'plan-pan'],
    ['a hold on any pin', null, 'plan-held-pan'],
  ])('%s drags it', async (_, selectedResourceId, gestureId) => {
    const onPinDragEnd = jest.fn();
    await renderPlanCanvas({ ...PLAN, isEditing: true, selectedResourceId, onPinDragEnd });

    await panCanvas(DESK_POINT, { x: 30, y: 20 }, gestureId);

    expect(onPinDragEnd).toHaveBeenCalledWith(DESK.id, closeToPoint({ x: 11.5, y: 11 }));
  });

  test('a pan on an unselected pin moves the plan', async () => {
    const onPinDragEnd = jest.fn();
    await renderPlanCanvas({ ...PLAN, isEditing: true, onPinDragEnd });

    await panCanvas(DESK_POINT, { x: 30, y: 0 });

    expect(onPinDragEnd).not.toHaveBeenCalled();
    expect(getPinCentre()).toEqual(closeToPoint({ x: 125, y: 200 }));
  });

  test("a draft's outline is redrawn while its corner is dragged", async () => {
    const draft = { points: createRectangle(2, 2, 10, 10), isClosed: true };
    await renderPlanCanvas({ ...PLAN, isEditing: true, draft, onDraftPointDragEnd: jest.fn() });

    const commitCount = await panCanvas({ x: 130, y: 130 }, { x: 40, y: 0 });

    expect(commitCount).toBeGreaterThan(10);
  });

  test("a dragged corner stops at the plan's edge", async () => {
    const onDraftPointDragEnd = jest.fn();
    const draft = { points: createRectangle(2, 2, 10, 10), isClosed: true };
    await renderPlanCanvas({ ...PLAN, isEditing: true, draft, onDraftPointDragEnd });

    await panCanvas({ x: 130, y: 130 }, { x: 0, y: -100 });

    expect(onDraftPointDragEnd).toHaveBeenCalledWith(1, closeToPoint({ x: 12, y: 0 }));
  });
});

describe('plan image', () => {
  test.each([
    ['failed', () => Promise.reject(new Error('Download failed')), /didn't load/],
    ['slow', () => new Promise(() => {}), /slow to load/],
  ])('a %s download leaves the pins drawn and can be retried', async (_, download, message) => {
    const downloadFile = jest.fn().mockImplementationOnce(download).mockResolvedValue('file:///a');
    await renderPlanCanvas({ ...PLAN, downloadFile });
    await advanceTime(4000);
    expect(getPinCentre()).toBeDefined();

    fireEvent.press(screen.getByText(message));
    await advanceTime();

    expect(screen.getByTestId('plan-image')).toHaveProp('source', { uri: 'file:///a' });
    expect(screen.queryByText(message)).toBeNull();
  });

  test('a file that cannot be decoded offers Retry', async () => {
    await renderPlanCanvas(PLAN);

    fireEvent(screen.getByTestId('plan-image'), 'error');

    expect(screen.getByRole('button', { name: /Retry/ })).toBeOnTheScreen();
  });
});

test('2,000 desks in 3D need fewer than 300 native views at every zoom', async () => {
  const plan = generateFloor(2000);
  const availability = generateAvailability(plan.resources, 0);
  const pins = createPins({ ...plan, availability, range: { start: 0, end: 1 } });
  await renderPlanCanvas({ ...plan, pins, is3d: true });

  const viewCounts = [];
  for (let step = 0; step < 6; step += 1) {
    viewCounts.push(countSceneViews());
    await pinchCanvas(1.8);
  }

  expect(Math.max(...viewCounts)).toBeLessThan(300);
});
