import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../context/ServicesContext';
import { useLatestCallback } from './useLatestCallback';
import { clampToFloor, getFloorPoint } from '../../utils/map/camera';
import { findNearestTarget } from '../../utils/map/hitTest';
import { createProjection, projectPoint } from '../../utils/map/projection';

const GRAB_RADIUS = 22;

/**
 * @typedef {object} Handle
 * @property {number} x Metres.
 * @property {number} y
 * @property {string} [resourceId] Set for a pin.
 * @property {number} [pointIndex] Set for a point of the draft.
 * @property {boolean} [requiresHold] A plain pan over it moves the plan instead.
 */

/**
 * Drags one of `handles` on the UI thread. `liveHandle` is the dragged handle at its current
 * position and `draggedHandle` is its copy in React state. The worklets `drag.move` and `drag.end`
 * return whether a handle is being dragged.
 *
 * @param {{handles: Handle[], onDragEnd: (handle: Handle) => void}} options
 */
export function useHandleDrag({ handles, floorSize, viewport, liveCamera, onDragEnd }) {
  const { haptics } = useServices();
  const [draggedHandle, setDraggedHandle] = useState(null);
  const liveHandle = useSharedValue(null);
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  const handleStart = useLatestCallback((handle) => {
    haptics.signalSelection();
    setDraggedHandle(handle);
  });
  const handleEnd = useLatestCallback((handle) => {
    setDraggedHandle(null);
    if (handle) onDragEnd(handle);
  });

  const drag = useMemo(() => {
    function start(screenPoint, isHeld) {
      'worklet';
      const projection = createProjection(liveCamera.get(), viewport);
      const targets = handles
        .filter((handle) => isHeld || !handle.requiresHold)
        .map((handle) => ({ ...projectPoint(projection, handle), radius: 0, handle }));
      const target = findNearestTarget(targets, screenPoint, GRAB_RADIUS);
      if (!target) return;
      grabOffset.set({ x: target.x - screenPoint.x, y: target.y - screenPoint.y });
      liveHandle.set(target.handle);
      scheduleOnRN(handleStart, target.handle);
    }

    function move({ x, y }) {
      'worklet';
      if (!liveHandle.get()) return false;
      const screenPoint = { x: x + grabOffset.get().x, y: y + grabOffset.get().y };
      const point = clampToFloor(getFloorPoint(liveCamera.get(), viewport, screenPoint), floorSize);
      const handle = { ...liveHandle.get(), ...point, hasMoved: true };
      liveHandle.set(handle);
      // Only a draft's outline needs React to follow the finger.
      if (!handle.resourceId) scheduleOnRN(setDraggedHandle, handle);
      return true;
    }

    function end(isCompleted) {
      'worklet';
      const handle = liveHandle.get();
      if (!handle) return false;
      liveHandle.set(null);
      scheduleOnRN(handleEnd, isCompleted && handle.hasMoved ? handle : null);
      return true;
    }

    return { start, move, end };
  }, [floorSize, grabOffset, handleEnd, handleStart, handles, liveCamera, liveHandle, viewport]);

  return { drag, liveHandle, draggedHandle };
}
