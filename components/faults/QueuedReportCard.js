import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { useReportQueue } from '../../hooks/useReportQueue';
import { useTranslation } from '../../hooks/useTranslation';
import { hideToast, requestConfirmation } from '../../stores/overlayStore';
import { useReportQueueStore } from '../../stores/reportQueueStore';
import { spacing } from '../../styles/spacing';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { RefusalNotice } from './RefusalNotice';
import { ReportSummary } from './ReportSummary';

/** An unsent report. Only a refused one can be edited: a waiting one may already have arrived. */
export function QueuedReportCard({ report }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const reportQueue = useReportQueue();
  const isSending = useReportQueueStore((state) => state.sendingIds.includes(report.id));
  const isRefused = report.refusalCode !== null;
  const waitingKey = report.photoName ? 'faults.queue.waitingWithPhoto' : 'faults.queue.waiting';

  function editReport() {
    // The refusal's toast would cover the form's header.
    hideToast();
    navigation.navigate('ReportFault', {
      resourceId: report.resource.id,
      queuedReportId: report.id,
    });
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('faults.queue.discardTitle'),
      message: t('faults.queue.discardMessage', { name: report.resource.name }),
      confirmLabel: t('faults.queue.discard'),
      isDestructive: true,
    });
    if (isConfirmed) reportQueue.discardReport(report.id);
  }

  return (
    <Card testID="queued-report">
      <ReportSummary report={report} tone={isRefused ? 'danger' : 'accent'} />
      {isRefused ? (
        <RefusalNotice code={report.refusalCode} />
      ) : (
        <Notice
          tone="accent"
          icon={CloudUpload}
          message={t(isSending ? 'faults.queue.sending' : waitingKey)}
        />
      )}
      <View style={styles.actions}>
        {isRefused && (
          <Button
            variant="secondary"
            isCompact
            icon={Pencil}
            label={t('faults.queue.edit')}
            onPress={editReport}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          icon={Trash}
          label={t('faults.queue.discard')}
          disabled={isSending}
          onPress={confirmDiscard}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  action: { flexGrow: 1, paddingHorizontal: spacing.card },
});
