import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../context/ServicesContext';
import { colors } from '../styles/colors';
import { radii } from '../styles/spacing';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A `ListRow` that is a switch as a whole. */
export function SwitchRow({ value, onValueChange, ...props }) {
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    haptics.signalSelection();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: radii.full, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.text },
});
