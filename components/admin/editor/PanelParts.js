import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors } from '../../../styles/colors';
import { TOUCH_TARGET, spacing } from '../../../styles/spacing';
import { AppText } from '../../AppText';

/** One line of the panel. All have the same height, so the plan stays still when a tool changes. */
export function PanelRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

/** The instruction for the next tap, or else the `error` of the last one. */
export function PanelHint({ text, error }) {
  useAnnouncement(error);
  return (
    <PanelRow>
      <AppText
        variant="caption"
        color={error ? colors.booked : colors.textSecondary}
        align="center"
        style={styles.text}
      >
        {error || text}
      </AppText>
    </PanelRow>
  );
}

/** A title and a subtitle of one line each, which fill a `PanelRow`. */
export function PanelSummary({ title, subtitle }) {
  return (
    <View style={styles.text}>
      <AppText variant="subheading" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.control,
  },
  text: { flex: 1 },
});
