import { StyleSheet } from 'react-native';
import { colors, shadows } from '../../styles/colors';
import { Gradient } from '../Gradient';

/** An icon on a glowing gradient square. */
export function BrandTile({ icon: Icon, size = 72 }) {
  return (
    <Gradient style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon size={size * 0.5} color={colors.text} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', boxShadow: shadows.glow },
});
