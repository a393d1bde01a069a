import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { STATUS_TONES } from '../components/faults/faultAppearance';
import { QueuedReportCard } from '../components/faults/QueuedReportCard';
import { ReportSummary } from '../components/faults/ReportSummary';
import { StatusNote } from '../components/faults/StatusNote';
import { QueryList } from '../components/QueryList';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { useMyReports } from '../hooks/useFaults';
import { useIsOnline } from '../hooks/useIsOnline';
import { useQueuedReports } from '../hooks/useReportQueue';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/spacing';

function QueuedReports({ reports, hasSentReports }) {
  const { t } = useTranslation();
  return (
    <View style={styles.queue}>
      <SectionHeader title={t('faults.mine.unsent')}>
        <Badge label={String(reports.length)} />
      </SectionHeader>
      {reports.map((report) => (
        <QueuedReportCard key={report.id} report={report} />
      ))}
      {hasSentReports && <SectionHeader title={t('faults.mine.sent')} />}
    </View>
  );
}

export function MyReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useMyReports();
  const queuedReports = useQueuedReports();
  const hasQueue = queuedReports.length > 0;

  const renderFault = ({ item: fault }) => (
    <Card onPress={() => navigation.navigate('FaultDetail', { faultId: fault.id })}>
      <ReportSummary report={fault} tone={STATUS_TONES[fault.status]} hasChevron />
      <StatusNote fault={fault} />
    </Card>
  );

  const emptyState = (
    <EmptyState
      icon={Flag}
      title={t('faults.mine.emptyTitle')}
      message={t('faults.mine.emptyMessage')}
      action={{
        label: t('faults.mine.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );

  return (
    <Screen title={t('faults.mine.title')}>
      <QueryList
        query={query}
        renderItem={renderFault}
        header={
          hasQueue ? (
            <QueuedReports reports={queuedReports} hasSentReports={query.data?.items.length > 0} />
          ) : null
        }
        emptyState={hasQueue ? null : emptyState}
        {...(hasQueue && !isOnline && { ListEmptyComponent: null })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  queue: { gap: spacing.card },
});
