import { useMemo, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { interpolateCamera } from '../../utils/map/camera';

const TRANSITION_TIMING = { duration: 420, easing: Easing.out(Easing.cubic) };
/** Redraws per transition, so that walls rise and pins stay upright while the plan moves. */
const REDRAW_COUNT = 4;

/**
 * Holds the camera twice: `liveCamera` changes on the UI thread with every frame, and
 * `drawnCamera` is React state that follows it at each redraw. The `controls` are worklets;
 * `onGesture` is called when a gesture takes over the camera.
 */
export function useLiveCamera(initialCamera, onGesture) {
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const liveCamera = useSharedValue(initialCamera);
  const transition = useSharedValue(null);
  const progress = useSharedValue(0);

  useAnimatedReaction(
    () => progress.get(),
    (current, previous) => {
      const endpoints = transition.get();
      if (!endpoints) return;
      const camera = interpolateCamera(endpoints.from, endpoints.to, current);
      liveCamera.set(camera);
      if (Math.floor(current * REDRAW_COUNT) > Math.floor(previous * REDRAW_COUNT)) {
        scheduleOnRN(setDrawnCamera, camera);
      }
    },
  );

  const controls = useMemo(() => {
    function requestRedraw() {
      'worklet';
      scheduleOnRN(setDrawnCamera, liveCamera.get());
    }

    /** Returns where the camera is, or where it will be when its transition ends. */
    function getRestingCamera() {
      'worklet';
      return transition.get()?.to ?? liveCamera.get();
    }

    /** Stops a transition at its current position, but never between two orientations. */
    function beginGesture() {
      'worklet';
      const { bearing, pitch } = getRestingCamera();
      transition.set(null);
      cancelAnimation(progress);
      liveCamera.set({ ...liveCamera.get(), bearing, pitch });
      scheduleOnRN(onGesture);
    }

    function animateTo(camera) {
      'worklet';
      progress.set(0);
      transition.set({ from: liveCamera.get(), to: camera });
      progress.set(
        withTiming(1, TRANSITION_TIMING, (isFinished) => {
          'worklet';
          if (!isFinished) return;
          transition.set(null);
          liveCamera.set(camera);
          requestRedraw();
        }),
      );
    }

    return { requestRedraw, getRestingCamera, beginGesture, animateTo };
  }, [liveCamera, onGesture, progress, transition]);

  return { liveCamera, drawnCamera, controls };
}
