import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQueuedReports } from '../../hooks/useReportQueue';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../styles/spacing';
import { createExcerpt } from '../../utils/faults';
import { Button } from '../Button';
import { Notice } from '../Notice';

const COLLAPSED_COUNT = 2;

/** The unresolved `faults` of `resource`, and the member's unsent report on it. */
export function ResourceFaults({ resource, faults, isQueueShown = true }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const queuedReports = useQueuedReports();
  const hasUnsentReport =
    isQueueShown && queuedReports.some((report) => report.resource.id === resource.id);
  if (faults.length === 0 && !hasUnsentReport) return null;

  const shownFaults = isExpanded ? faults : faults.slice(0, COLLAPSED_COUNT);
  const hiddenCount = faults.length - shownFaults.length;

  function formatFault({ description, category, status }) {
    const summary = createExcerpt(description) || t(`faults.category.${category}.label`);
    return `${summary} · ${t(`faults.inlineStatus.${status}`)}`;
  }

  return (
    <View style={styles.list}>
      {shownFaults.map((fault) => (
        <Notice
          key={fault.id}
          message={formatFault(fault)}
          onPress={() => navigation.navigate('FaultDetail', { faultId: fault.id })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={t('faults.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasUnsentReport && (
        <Notice
          tone="accent"
          icon={CloudUpload}
          message={t('faults.queue.resourceNotice')}
          onPress={() => navigation.navigate('MyReports')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.control },
});
