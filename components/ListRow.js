import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A title and subtitle between a `leading` element (or a plain `icon`) and a `trailing` one. Pass
 * `onPress` to make the row a button; `hasChevron` defaults to that.
 */
export function ListRow({
  icon: Icon,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {Icon ? <Icon size={20} color={colors.textAccent} /> : leading}
      <View style={styles.text}>
        <AppText variant={Icon ? 'control' : 'subheading'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  text: { flex: 1, gap: 1 },
});
