import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../styles/colors';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function limitOffset(offset, viewSide, scale) {
  'worklet';
  const maxOffset = (viewSide * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fits the whole image into its parent, with pinch, pan and double-tap zoom. */
export function ZoomableImage({ uri, label }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offset.set({
      x: limitOffset(offset.get().x + changeX, size.get().width, scale.get()),
      y: limitOffset(offset.get().y + changeY, size.get().height, scale.get()),
    });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, size.get().width, scale.get()) },
      { translateY: limitOffset(offset.get().y, size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport} onLayout={(event) => size.set(event.nativeEvent.layout)}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapBackground },
  fill: { flex: 1 },
});
