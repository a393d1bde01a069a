import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { centreCamera, fitCamera, isSameCamera, orientCamera } from '../../utils/map/camera';
import { getFocusScale } from '../../utils/map/levelOfDetail';
import { useLiveCamera } from './useLiveCamera';

/**
 * Moves the camera when `focusPoint`, `orientation` or `viewport` changes. A fitted floor stays
 * fitted and a centred point stays centred until the next gesture.
 */
export function usePlanCamera({ floorSize, deskSpacingM, viewport, orientation, focusPoint }) {
  const fittedCamera = useMemo(
    () => fitCamera(orientation, viewport, floorSize),
    [orientation, viewport, floorSize],
  );
  const fitMove = { camera: fittedCamera, isFit: true };

  function createCentringMove(camera, point) {
    const scale = Math.max(camera.scale, getFocusScale(deskSpacingM, orientation.pitch));
    return { camera: centreCamera({ ...camera, ...orientation, scale }, viewport, point), point };
  }

  const [initialMove] = useState(() =>
    focusPoint ? createCentringMove(fittedCamera, focusPoint) : fitMove,
  );
  // Null after a gesture. It is kept here because the UI thread receives a move asynchronously.
  const lastMove = useRef(initialMove);
  const lastFocusPoint = useRef(focusPoint);
  const forgetLastMove = useCallback(() => {
    lastMove.current = null;
  }, []);
  const { liveCamera, drawnCamera, controls } = useLiveCamera(initialMove.camera, forgetLastMove);

  const getTargetCamera = () => lastMove.current?.camera ?? controls.getRestingCamera();

  function applyMove(move) {
    if (!isSameCamera(move.camera, getTargetCamera())) {
      scheduleOnUI(controls.animateTo, move.camera);
    }
    lastMove.current = move;
  }

  const updateCamera = useEffectEvent(() => {
    const isNewFocus = focusPoint !== null && focusPoint !== lastFocusPoint.current;
    lastFocusPoint.current = focusPoint;
    const point = isNewFocus ? focusPoint : lastMove.current?.point;

    if (point) {
      applyMove(createCentringMove(getTargetCamera(), point));
    } else if (lastMove.current?.isFit) {
      applyMove(fitMove);
    } else {
      applyMove({ camera: orientCamera(getTargetCamera(), viewport, floorSize, orientation) });
    }
  });
  useEffect(() => updateCamera(), [fittedCamera, focusPoint]);

  return {
    liveCamera,
    drawnCamera,
    controls,
    isFitted: isSameCamera(drawnCamera, fittedCamera),
    fitFloor: () => applyMove(fitMove),
    zoomInOn: (point) => applyMove(createCentringMove(getTargetCamera(), point)),
  };
}
