import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getFloorPoint, panCamera, zoomCamera } from '../../utils/map/camera';

const TAP_DISTANCE = 10;
const DOUBLE_TAP_DELAY = 200;
const DOUBLE_TAP_DISTANCE = 30;
const DOUBLE_TAP_ZOOM = 2.2;
const HOLD_DURATION = 300;
const MIN_FLING_SPEED = 300;
/** A fling travels as far as the finger would in this many seconds. */
const FLING_SECONDS = 0.14;

/**
 * Composes pan, pinch, double tap and tap. They run on the UI thread and cause no React render
 * until the last finger lifts. `onTap` gets floor coordinates. With `drag`, a pan that starts on
 * a handle moves the handle instead of the plan.
 */
export function usePlanGesture({
  floorSize,
  viewport,
  liveCamera,
  controls,
  drag,
  isEditing,
  onTap,
}) {
  const activeCount = useSharedValue(0);
  const hasPinched = useSharedValue(false);
  const touchOrigin = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    function startMove() {
      'worklet';
      if (activeCount.get() === 0) hasPinched.set(false);
      activeCount.set(activeCount.get() + 1);
      controls.beginGesture();
    }

    function endMove(velocityX, velocityY) {
      'worklet';
      activeCount.set(activeCount.get() - 1);
      if (activeCount.get() > 0) return;
      controls.requestRedraw();
      if (!hasPinched.get() && Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED) {
        const offset = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
        controls.animateTo(panCamera(liveCamera.get(), viewport, floorSize, offset));
      }
    }

    function createPan(isHeld) {
      return Gesture.Pan()
        .averageTouches(true)
        .onBegin(({ x, y }) => touchOrigin.set({ x, y }))
        .onStart(({ numberOfPointers }) => {
          startMove();
          if (numberOfPointers === 1) drag.start(touchOrigin.get(), isHeld);
        })
        .onChange(({ x, y, changeX, changeY }) => {
          if (drag.move({ x, y })) return;
          const offset = { x: changeX, y: changeY };
          liveCamera.set(panCamera(liveCamera.get(), viewport, floorSize, offset));
        })
        .onEnd(({ velocityX, velocityY }, isCompleted) => {
          if (drag.end(isCompleted)) endMove(0, 0);
          else endMove(velocityX, velocityY);
        });
    }

    const pan = createPan(false).withTestId('plan-pan');
    const heldPan = createPan(true)
      .withTestId('plan-held-pan')
      .enabled(isEditing)
      .activateAfterLongPress(HOLD_DURATION);

    const pinch = Gesture.Pinch()
      .withTestId('plan-pinch')
      .onStart(() => {
        startMove();
        hasPinched.set(true);
        drag.end(false);
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focalPoint = { x: focalX, y: focalY };
        liveCamera.set(zoomCamera(liveCamera.get(), viewport, floorSize, scaleChange, focalPoint));
      })
      .onEnd(() => endMove(0, 0));

    const doubleTap = Gesture.Tap()
      .withTestId('plan-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY)
      .maxDistance(DOUBLE_TAP_DISTANCE)
      .onEnd(({ x, y }, isCompleted) => {
        if (!isCompleted) return;
        const camera = controls.getRestingCamera();
        controls.beginGesture();
        controls.animateTo(zoomCamera(camera, viewport, floorSize, DOUBLE_TAP_ZOOM, { x, y }));
      });

    const tap = Gesture.Tap()
      .withTestId('plan-tap')
      .maxDistance(TAP_DISTANCE)
      .onEnd(({ x, y }, isCompleted) => {
        // On Android, a touch on a transparent part of a control also reaches the plan.
        const isCovered = y < viewport.topInset || y > viewport.height - viewport.bottomInset;
        if (!isCompleted || isCovered) return;
        scheduleOnRN(onTap, getFloorPoint(liveCamera.get(), viewport, { x, y }));
      });

    const moves = Gesture.Simultaneous(Gesture.Race(heldPan, pan), pinch);
    return Gesture.Race(moves, isEditing ? tap : Gesture.Exclusive(doubleTap, tap));
  }, [
    activeCount,
    controls,
    drag,
    floorSize,
    hasPinched,
    isEditing,
    liveCamera,
    onTap,
    touchOrigin,
    viewport,
  ]);
}
