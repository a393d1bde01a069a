import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppText } from '../AppText';

/**
 * `leading` beside a title and a subtitle. `titleProps` go to the title's `AppText`, and `badge`
 * wraps below a long title.
 */
export function TitleRow({ leading, title, titleProps, subtitle, badge }) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText {...titleProps} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.control,
  },
  title: { flexShrink: 1 },
});
