import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useFloorPins } from '../../hooks/useFloorPins';
import { usePlanImage } from '../../hooks/usePlanImage';
import { colors } from '../../styles/colors';
import { frameCamera } from '../../utils/map/camera';
import { getFocusScale } from '../../utils/map/levelOfDetail';
import { analyseLayout } from '../../utils/map/scene';
import { CameraLayers } from './CameraLayers';
import { SceneDrawing } from './SceneDrawing';
import { useScene } from './useScene';
import { useViewport } from './useViewport';

/** Slightly below the scale at which desks are labelled. */
const THUMBNAIL_ZOOM = 0.9;
const MIN_SCALE = 18;

function PlanExcerpt({ floor, zones, resources, pins, resource, viewport }) {
  const image = usePlanImage(floor);
  const layout = useMemo(() => analyseLayout(floor, zones, resources), [floor, zones, resources]);
  const camera = useMemo(() => {
    const scale = Math.max(getFocusScale(layout.deskSpacingM, 0) * THUMBNAIL_ZOOM, MIN_SCALE);
    return frameCamera(resource, scale, viewport, layout.floor);
  }, [layout, resource, viewport]);
  const liveCamera = useDerivedValue(() => camera);
  const scene = useScene({ layout, pins, camera, viewport, selectedResourceId: resource.id });

  return (
    <CameraLayers
      floor={floor}
      viewport={viewport}
      image={image}
      liveCamera={liveCamera}
      drawnCamera={camera}
    >
      <SceneDrawing scene={scene} viewport={viewport} overscan={0} isPlanLight={image.isLight} />
    </CameraLayers>
  );
}

/** A still excerpt of a floor around the highlighted resource, with pin states for `range` or now. */
export function PlanThumbnail({ floorId, resourceId, range = null, height }) {
  const [viewport, handleLayout] = useViewport();
  const { layoutQuery, pins } = useFloorPins(floorId, range);
  const resource = layoutQuery.data?.resources.find(({ id }) => id === resourceId);

  return (
    <View
      aria-hidden
      testID="plan-thumbnail"
      onLayout={handleLayout}
      style={[styles.thumbnail, { height }]}
    >
      {viewport && resource && (
        <PlanExcerpt {...layoutQuery.data} pins={pins} resource={resource} viewport={viewport} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', backgroundColor: colors.mapBackground },
});
