import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { applyAlpha, colors } from '../../styles/colors';
import { createProjection, projectPoint } from '../../utils/map/projection';

const RING_SIZE = 72;

/** Follows the dragged handle on the UI thread. Its ring stays visible around the finger. */
export function DragMarker({ liveHandle, liveCamera, viewport }) {
  const positionStyle = useAnimatedStyle(() => {
    const handle = liveHandle.get();
    if (!handle) return { opacity: 0 };
    const { x, y } = projectPoint(createProjection(liveCamera.get(), viewport), handle);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.ring, positionStyle]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    left: -RING_SIZE / 2,
    top: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.textAccent,
    backgroundColor: applyAlpha(colors.accent, 0.2),
    pointerEvents: 'none',
  },
  dot: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.text },
});
