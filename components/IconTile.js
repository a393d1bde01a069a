import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/colors';
import { radii } from '../styles/spacing';

/** An icon on a tinted square. `tone` is a key of `tones`. */
export function IconTile({ icon: Icon, tone = 'accent', size = 46 }) {
  const { color, fill } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Icon size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
