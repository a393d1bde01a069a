import { StyleSheet, View } from 'react-native';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { joinDetails } from '../../utils/resourceLabels';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { getResourceIcon } from '../resourceIcons';

/** The resource, category, age and description of a fault or of a queued report. */
export function ReportSummary({ report, tone, hasChevron }) {
  const { t } = useTranslation();
  const { formatAge } = useOfficeTime();
  const now = useNow();
  const { resource, category, description, createdAt } = report;
  // No-break spaces keep a date on one line.
  const age = formatAge(createdAt, now).replaceAll(' ', '\u00A0');
  const subtitleParts = [t(`faults.category.${category}.label`), resource.floorName, age];

  return (
    <View style={styles.summary}>
      <ListRow
        leading={<IconTile icon={getResourceIcon(resource)} tone={tone} />}
        title={resource.name}
        subtitle={joinDetails(...subtitleParts)}
        hasChevron={hasChevron}
      />
      {description !== '' && (
        <AppText numberOfLines={3} style={styles.description}>
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.control },
  description: { fontSize: 14, lineHeight: 20 },
});
