import { StyleSheet, View } from 'react-native';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { joinDetails } from '../../utils/resourceLabels';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { STATUS_ICONS, STATUS_TONES } from './faultAppearance';

function HistoryEntry({ status, createdAt, actorName, note, isLast }) {
  const { t } = useTranslation();
  const { formatDayTime } = useOfficeTime();
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} size={34} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="control">
          {t(status === 'open' ? 'faults.detail.reported' : `faults.status.${status}`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {joinDetails(formatDayTime(createdAt), actorName)}
        </AppText>
        {Boolean(note) && (
          <AppText selectable style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Every status change of a fault detail, newest first, down to the report itself. */
export function FaultHistory({ fault }) {
  const { t } = useTranslation();
  return (
    <Card testID="fault-history" style={styles.card}>
      {[...fault.history].reverse().map((change) => (
        <HistoryEntry
          key={change.id}
          {...change}
          note={change.actorName === null ? t('faults.detail.closedByDeletion') : change.note}
        />
      ))}
      <HistoryEntry
        status="open"
        createdAt={fault.createdAt}
        actorName={fault.isMine ? t('faults.detail.you') : fault.reporterName}
        isLast
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  entry: { flexDirection: 'row', gap: spacing.card },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.inset },
  note: { marginTop: spacing.xs, fontSize: 14, lineHeight: 20 },
});
