import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

/** An icon, a title and a subtitle. `badge` moves below a title that leaves it no room. */
export function SheetHeader({ icon, tone, title, subtitle, badge }) {
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={tone} size={48} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={title.length > 18 ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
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
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.control,
  },
  title: { flexShrink: 1 },
});
