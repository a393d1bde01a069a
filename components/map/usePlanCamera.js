import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { centreCamera, fitCamera, isSameCamera, orientCamera } from '../../utils/map/camera';
import { getFocusScale } from '../../utils/map/levelOfDetail';
import { useLiveCamera } from './useLiveCamera';

/**
 * Moves the camera when `focusPoint`, `orientation` or `viewport` changes. A fitted floor stays
 * fitted and a focused point stays centred until the member moves the plan.
 */
export function usePlanCamera({ floorSize, deskSpacingM, viewport, orientation, focusPoint }) {
  const focusScale = getFocusScale(deskSpacingM, orientation.pitch);
  const fittedCamera = useMemo(
    () => fitCamera(orientation, viewport, floorSize),
    [orientation, viewport, floorSize],
  );

  function createFocusedCamera(camera) {
    const scale = Math.max(camera.scale, focusScale);
    return centreCamera({ ...camera, ...orientation, scale }, viewport, focusPoint);
  }

  const [initialMove] = useState(() =>
    focusPoint
      ? { mode: 'focus', camera: createFocusedCamera(fittedCamera) }
      : { mode: 'fit', camera: fittedCamera },
  );
  const { liveCamera, drawnCamera, controls } = useLiveCamera(initialMove.camera);
  const lastMove = useRef(initialMove);
  const lastFocusPoint = useRef(focusPoint);

  function moveCamera(mode, camera) {
    lastMove.current = { mode, camera };
    if (!isSameCamera(camera, controls.getRestingCamera())) {
      scheduleOnUI(controls.animateTo, camera);
    }
  }

  const updateCamera = useEffectEvent(() => {
    const camera = controls.getRestingCamera();
    const mode = isSameCamera(camera, lastMove.current.camera) ? lastMove.current.mode : 'manual';
    const isNewFocus = focusPoint !== lastFocusPoint.current;
    lastFocusPoint.current = focusPoint;

    if (focusPoint && (isNewFocus || mode === 'focus')) {
      moveCamera('focus', createFocusedCamera(camera));
    } else if (mode === 'fit') {
      moveCamera('fit', fittedCamera);
    } else {
      moveCamera('manual', orientCamera(camera, viewport, floorSize, orientation));
    }
  });
  useEffect(() => updateCamera(), [fittedCamera, focusPoint]);

  return {
    liveCamera,
    drawnCamera,
    controls,
    isFitted: isSameCamera(drawnCamera, fittedCamera),
    fitFloor: () => moveCamera('fit', fittedCamera),
    zoomInOn(floorPoint) {
      const camera = controls.getRestingCamera();
      const scale = Math.max(camera.scale, focusScale);
      moveCamera('manual', centreCamera({ ...camera, scale }, viewport, floorPoint));
    },
  };
}
