import { StyleSheet, View } from 'react-native';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/spacing';
import { AppText } from '../AppText';
import { STATUS_ICONS, STATUS_TONES } from './faultAppearance';

/** A fault's current status, with the age and the note of its latest change. */
export function StatusNote({ fault }) {
  const { t } = useTranslation();
  const { formatAge } = useOfficeTime();
  const now = useNow();
  const { color, fill } = tones[STATUS_TONES[fault.status]];
  const Icon = STATUS_ICONS[fault.status];

  return (
    <View style={[styles.box, { backgroundColor: fill }]}>
      <View style={styles.row}>
        <Icon size={15} color={color} />
        <AppText variant="label" color={color} style={styles.status}>
          {t(`faults.status.${fault.status}`)}
        </AppText>
        {fault.status !== 'open' && (
          <AppText variant="caption" color={colors.textSecondary}>
            {formatAge(fault.updatedAt, now)}
          </AppText>
        )}
      </View>
      {fault.note && (
        <AppText variant="caption" numberOfLines={3}>
          {fault.note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.tile,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  status: { flex: 1 },
});
