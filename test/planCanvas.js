import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PlanCanvas } from '../components/map/PlanCanvas';
import { ServicesContext } from '../context/ServicesContext';

export const CANVAS_SIZE = { width: 390, height: 600 };

const MOVE_EVENT_COUNT = 60;
const TRANSITION_DURATION = 600;

/** Advances Jest's fake timers frame by frame, so that React renders between frames. */
export async function advanceTime(duration = TRANSITION_DURATION) {
  for (let elapsed = 0; elapsed < duration; elapsed += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

/**
 * Renders a measured `PlanCanvas`; fake timers must be on. Returns `setProps` and `onCommit`, a
 * mock that is called for each React commit.
 */
export async function renderPlanCanvas({ downloadFile = async () => 'file:///plan', ...props }) {
  const services = {
    device: { languageCodes: ['en'] },
    files: { downloadFile },
    haptics: { signalSelection: jest.fn() },
    network: { apiUrl: 'http://floorspot.test' },
  };
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const onCommit = jest.fn();
  const createElement = (overrides) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Profiler id="plan" onRender={onCommit}>
          <PlanCanvas {...props} {...overrides} />
        </Profiler>
      </QueryClientProvider>
    </ServicesContext>
  );

  render(createElement());
  fireEvent(screen.getByTestId('plan-canvas'), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  await advanceTime(100);

  async function setProps(overrides) {
    screen.rerender(createElement(overrides));
    await advanceTime();
  }
  return { setProps, onCommit };
}

function createMoveEvents(createEvent) {
  const moves = Array.from({ length: MOVE_EVENT_COUNT }, (_, index) => ({
    state: State.ACTIVE,
    ...createEvent((index + 1) / MOVE_EVENT_COUNT),
  }));
  return [{ state: State.BEGAN, ...createEvent(0) }, { state: State.ACTIVE, ...createEvent(0) }, ...moves];
}

async function performGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

export function tapCanvas(point, gestureId = 'plan-tap') {
  return performGesture(gestureId, [point]);
}

export function panCanvas(start, offset, gestureId = 'plan-pan') {
  const createEvent = (progress) => ({
    x: start.x + offset.x * progress,
    y: start.y + offset.y * progress,
    translationX: offset.x * progress,
    translationY: offset.y * progress,
    velocityX: 0,
    velocityY: 0,
  });
  return performGesture(gestureId, createMoveEvents(createEvent));
}

export function pinchCanvas(factor) {
  const focalPoint = { focalX: CANVAS_SIZE.width / 2, focalY: CANVAS_SIZE.height / 2 };
  const createEvent = (progress) => ({ scale: factor ** progress, ...focalPoint });
  return performGesture('plan-pinch', createMoveEvents(createEvent));
}

/** Returns the canvas coordinates of the shapes in the paths with `testId`. */
export function getShapeCentres(testId) {
  return screen
    .queryAllByTestId(testId)
    .flatMap((path) => [...path.props.d.matchAll(/M(\S+) (-?[\d.]+)/g)])
    .map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

/** Counts the native views of the drawn scene: SVG elements and labels. */
export function countSceneViews() {
  return screen.getByTestId('plan-scene').findAll((node) => typeof node.type === 'string').length;
}
