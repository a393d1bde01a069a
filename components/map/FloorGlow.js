import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../styles/colors';

/** It is drawn small and scaled up, which costs little and only softens it. */
const SIZE = 96;
const SPREAD = 1.85;

/** The light under the slab in 3D, for a floor that fills `frame` (`{x, y, width, height}`). */
export function FloorGlow({ frame: { x, y, width, height } }) {
  const gradientId = useId();
  const placement = {
    left: x + (width - SIZE) / 2,
    top: y + (height - SIZE) / 2,
    transform: [{ scaleX: (width * SPREAD) / SIZE }, { scaleY: (height * SPREAD) / SIZE }],
  };
  return (
    <View style={[styles.glow, placement]}>
      <Svg width={SIZE} height={SIZE}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.4} stopColor={colors.accent} stopOpacity={0.26} />
            <Stop offset={0.7} stopColor={colors.accent} stopOpacity={0.07} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={SIZE} height={SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute' },
});
