import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../context/ServicesContext';
import { useTranslation } from '../../hooks/useTranslation';
import { getOrientation } from '../../utils/map/camera';
import { findNearestTarget } from '../../utils/map/hitTest';
import { projectPoint } from '../../utils/map/projection';
import { CameraButtons, getCameraButtonsBox } from './CameraButtons';
import { CameraLayers } from './CameraLayers';
import { DraftOverlay } from './DraftOverlay';
import { DragMarker } from './DragMarker';
import { SceneDrawing } from './SceneDrawing';
import { useHandleDrag } from './useHandleDrag';
import { useLatestCallback } from './useLatestCallback';
import { usePlanCamera } from './usePlanCamera';
import { usePlanGesture } from './usePlanGesture';
import { useScene } from './useScene';

const OVERSCAN = 120;
const TAP_RADIUS = 24;
const EDITING_TAP_RADIUS = 11;

function createPinHandles(pins, selectedResourceId) {
  return pins.map(({ resource: { id, x, y } }) => ({
    x,
    y,
    resourceId: id,
    requiresHold: id !== selectedResourceId,
  }));
}

/** The measured part of `PlanCanvas`, which documents the props. */
export function PlanViewport({
  layout,
  pins,
  image,
  viewport,
  is3d = false,
  isEditing = false,
  hasCameraButtons = true,
  selectedResourceId = null,
  focusPoint = null,
  draft = null,
  onPinPress,
  onPlanPress,
  onPinDragEnd,
  onDraftPointDragEnd,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { floor, deskSpacingM } = layout;
  const [floorSize] = useState({ widthM: floor.widthM, heightM: floor.heightM });
  const [turnCount, setTurnCount] = useState(0);
  const orientation = useMemo(() => getOrientation(is3d, turnCount), [is3d, turnCount]);
  const { liveCamera, drawnCamera, controls, isFitted, fitFloor, zoomInOn } = usePlanCamera({
    floorSize,
    deskSpacingM,
    viewport,
    orientation,
    focusPoint,
  });

  const canRotate = hasCameraButtons && is3d;
  const canFit = canRotate || (hasCameraButtons && !isFitted);
  const coveredBoxes = useMemo(
    () => (canFit ? [getCameraButtonsBox(viewport, canRotate ? 2 : 1)] : []),
    [canFit, canRotate, viewport],
  );
  const scene = useScene({
    layout,
    pins,
    camera: drawnCamera,
    viewport,
    overscan: OVERSCAN,
    coveredBoxes,
    selectedResourceId,
  });

  const onTap = useLatestCallback((floorPoint) => {
    const point = projectPoint(scene.projection, floorPoint);
    const radius = isEditing ? EDITING_TAP_RADIUS : TAP_RADIUS;
    const target = onPinPress && findNearestTarget(scene.placedPins, point, radius);
    if (!target) {
      onPlanPress?.(floorPoint);
    } else if (target.isSelectable) {
      haptics.signalSelection();
      onPinPress(target.pin.resource.id);
    } else {
      zoomInOn(target.pin.resource);
    }
  });

  const canDragPins = Boolean(onPinDragEnd);
  const draggablePoints = onDraftPointDragEnd && draft?.points;
  const handles = useMemo(
    () => [
      ...(canDragPins ? createPinHandles(pins, selectedResourceId) : []),
      ...(draggablePoints || []).map(({ x, y }, pointIndex) => ({ x, y, pointIndex })),
    ],
    [canDragPins, draggablePoints, pins, selectedResourceId],
  );
  const { drag, liveHandle, draggedHandle } = useHandleDrag({
    handles,
    floorSize,
    viewport,
    liveCamera,
    onDragEnd: ({ resourceId, pointIndex, x, y }) =>
      resourceId ? onPinDragEnd(resourceId, { x, y }) : onDraftPointDragEnd(pointIndex, { x, y }),
  });
  const gesture = usePlanGesture({
    floorSize,
    viewport,
    liveCamera,
    controls,
    drag,
    isEditing,
    onTap,
  });

  const surface = { scene, viewport, overscan: OVERSCAN };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('map.plan.label')}
          accessibilityHint={isEditing ? undefined : t('map.plan.hint')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <CameraLayers
            floor={floor}
            viewport={viewport}
            image={image}
            liveCamera={liveCamera}
            drawnCamera={drawnCamera}
          >
            <SceneDrawing {...surface} isPlanLight={image.isLight} />
            {draft && <DraftOverlay {...surface} draft={draft} draggedHandle={draggedHandle} />}
          </CameraLayers>
          {handles.length > 0 && (
            <DragMarker liveHandle={liveHandle} liveCamera={liveCamera} viewport={viewport} />
          )}
        </View>
      </GestureDetector>
      {canFit && (
        <CameraButtons
          viewport={viewport}
          onFit={fitFloor}
          onRotate={canRotate ? () => setTurnCount((count) => count + 1) : undefined}
        />
      )}
    </>
  );
}
