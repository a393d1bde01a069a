import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FloorGlow } from './FloorGlow';
import { planColors } from './planColors';

/** Points per metre between the layers. It keeps their scale factors near 1. */
const LAYER_SCALE = 20;
/** The longer side of the image view in points: 4,096 pixels at 3x, the largest plan served. */
const IMAGE_SIZE = 1365;

function getInverseTransform({ x, y, scale, bearing, pitch }) {
  return [
    { translateX: x * LAYER_SCALE },
    { translateY: y * LAYER_SCALE },
    { rotate: `${-bearing}rad` },
    { scaleX: LAYER_SCALE / scale },
    { scaleY: LAYER_SCALE / scale / Math.cos(pitch) },
  ];
}

/** The floor's rectangle between the layers, with its origin at the viewport's centre. */
function getFloorFrame({ widthM, heightM }, viewport) {
  return {
    x: viewport.width / 2,
    y: viewport.height / 2,
    width: widthM * LAYER_SCALE,
    height: heightM * LAYER_SCALE,
  };
}

/** The image is laid out at `IMAGE_SIZE`, which sets its decoded size, and scaled to `frame`. */
function getImagePlacement(frame) {
  const scale = Math.max(frame.width, frame.height) / IMAGE_SIZE;
  const width = frame.width / scale;
  const height = frame.height / scale;
  return {
    width,
    height,
    left: frame.x + (frame.width - width) / 2,
    top: frame.y + (frame.height - height) / 2,
    transform: [{ scale }],
  };
}

/**
 * Shows the plan image and `children`, which were drawn for `drawnCamera`, through `liveCamera`.
 *
 * The two outer views apply `liveCamera` on the UI thread; tilt and rotation have a view each
 * because Android drops the skew of their product. The inner view undoes `drawnCamera`. It changes
 * in the same React commit as `children`, so a redraw never moves the plan, however late it comes.
 */
export function CameraLayers({ floor, viewport, image, liveCamera, drawnCamera, children }) {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, pitch } = liveCamera.get();
    const zoom = scale / LAYER_SCALE;
    return { transform: [{ scaleX: zoom }, { scaleY: zoom * Math.cos(pitch) }] };
  });
  const panStyle = useAnimatedStyle(() => {
    const { x, y, bearing } = liveCamera.get();
    return {
      transform: [
        { rotate: `${bearing}rad` },
        { translateX: -x * LAYER_SCALE },
        { translateY: -y * LAYER_SCALE },
      ],
    };
  });
  const frame = getFloorFrame(floor, viewport);

  return (
    <Animated.View style={[styles.layer, zoomStyle]}>
      <Animated.View style={[styles.layer, panStyle]}>
        {drawnCamera.pitch > 0 && <FloorGlow frame={frame} />}
        <View testID="plan-floor" style={[styles.floor, getImagePlacement(frame)]}>
          {image.uri && (
            <Image
              testID="plan-image"
              source={{ uri: image.uri }}
              resizeMode="stretch"
              resizeMethod="none"
              onError={image.markUnreadable}
              style={styles.layer}
            />
          )}
        </View>
        <View
          testID="plan-scene"
          style={[styles.layer, { transform: getInverseTransform(drawnCamera) }]}
        >
          {children}
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  floor: { position: 'absolute', backgroundColor: planColors.floor },
});
