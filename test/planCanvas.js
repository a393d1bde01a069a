import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PlanCanvas } from '../components/map/PlanCanvas';
import { ServicesContext } from '../context/ServicesContext';

const CANVAS_SIZE = { width: 390, height: 600 };

const MOVE_EVENT_COUNT = 20;
const FRAME_DURATION = 16;
const TRANSITION_DURATION = 600;

let commitCount = 0;

function countCommit() {
  commitCount += 1;
}

/** Advances Jest's fake timers frame by frame, so that React renders between frames. */
export async function advanceTime(duration = TRANSITION_DURATION) {
  for (let elapsed = 0; elapsed < duration; elapsed += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

/** Renders a measured `PlanCanvas`. Jest's fake timers must be on. */
export async function renderPlanCanvas({ downloadFile = async () => 'file:///plan', ...props }) {
  const services = {
    device: { languageCodes: ['en'] },
    files: { downloadFile },
    haptics: { signalSelection: jest.fn() },
    network: { apiUrl: 'http://floorspot.test' },
  };
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const createElement = (overrides) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <Profiler id="plan" onRender={countCommit}>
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
  return { setProps };
}

/**
 * Sends the native events of one continuous gesture and returns the number of React commits
 * before its end. Each event has its own `act`, because one `act` would batch the commits.
 */
async function performGesture(testId, createEvent) {
  const { handlerTag } = getByGestureTestId(testId);
  const sendEvent = (name, progress, states) =>
    act(async () => {
      const event = { handlerTag, numberOfPointers: 1, ...states, ...createEvent(progress) };
      DeviceEventEmitter.emit(name, event);
      await jest.advanceTimersByTimeAsync(FRAME_DURATION);
    });
  const changeState = (progress, oldState, state) =>
    sendEvent('onGestureHandlerStateChange', progress, { oldState, state });

  const initialCommitCount = commitCount;
  await changeState(0, State.UNDETERMINED, State.BEGAN);
  await changeState(0, State.BEGAN, State.ACTIVE);
  for (let index = 0; index <= MOVE_EVENT_COUNT; index += 1) {
    await sendEvent('onGestureHandlerEvent', index / MOVE_EVENT_COUNT, { state: State.ACTIVE });
  }
  const gestureCommitCount = commitCount - initialCommitCount;
  await changeState(1, State.ACTIVE, State.END);
  await advanceTime();
  return gestureCommitCount;
}

export async function tapCanvas(point, gestureId = 'plan-tap') {
  await act(async () => fireGestureHandler(getByGestureTestId(gestureId), [point]));
  await advanceTime();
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
  return performGesture(gestureId, createEvent);
}

export function pinchCanvas(factor) {
  const focalPoint = { focalX: CANVAS_SIZE.width / 2, focalY: CANVAS_SIZE.height / 2 };
  const createEvent = (progress) => ({ scale: factor ** progress, ...focalPoint });
  return performGesture('plan-pinch', createEvent);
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
