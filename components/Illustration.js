import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../styles/colors';

const LAYER_PATH = 'M100 46 178 80 100 114 22 80Z';

/** `icon` above a stack of floors. */
export function Illustration({ icon: Icon, size = 200 }) {
  const glowId = useId();
  const height = size * 0.85;
  return (
    <View aria-hidden style={{ width: size, height }}>
      <Svg width={size} height={height} viewBox="0 0 200 170">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={100} cy={88} r={82} fill={`url(#${glowId})`} />
        <Path
          d={LAYER_PATH}
          transform="translate(0 38)"
          fill={colors.card}
          stroke={colors.textAccent}
          strokeOpacity={0.25}
        />
        <Path
          d={LAYER_PATH}
          transform="translate(0 19)"
          fill={colors.card}
          stroke={colors.textAccent}
          strokeOpacity={0.5}
        />
        <Path
          d={LAYER_PATH}
          fill={colors.selected}
          stroke={colors.textAccent}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
      </Svg>
      <View style={[styles.icon, { top: size * 0.17 }]}>
        <Icon size={size * 0.25} color={colors.text} strokeWidth={1.6} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
