import { useState } from 'react';
import { ReportForm } from '../components/faults/ReportForm';
import { PendingScreen } from '../components/PendingScreen';
import { useQueuedPhotoUri, useQueuedReports } from '../hooks/useReportQueue';
import { useReportResource } from '../hooks/useReportResources';
import { useTranslation } from '../hooks/useTranslation';

function PendingForm({ query }) {
  const { t } = useTranslation();
  return <PendingScreen title={t('faults.report.title')} query={query} />;
}

function NewReport({ resourceId }) {
  const query = useReportResource(resourceId);
  if (query.data === undefined) return <PendingForm query={query} />;
  const initialValues = { resource: query.data, category: 'broken', description: '', photo: null };
  return <ReportForm initialValues={initialValues} />;
}

function RefusedReport({ report }) {
  const query = useQueuedPhotoUri(report.photoName);
  if (query.data === undefined) return <PendingForm query={query} />;

  const { resource, category, description, photoName } = report;
  const photo = query.data && { name: photoName, uri: query.data };
  return (
    <ReportForm initialValues={{ resource, category, description, photo }} refusedReport={report} />
  );
}

/** Reports a fault on `resourceId`, or corrects the refused report `queuedReportId`. */
export function ReportFaultScreen({ route }) {
  const { resourceId, queuedReportId } = route.params;
  const queuedReports = useQueuedReports();
  // Read once, because sending the corrected report removes it from the queue.
  const [report] = useState(() => queuedReports.find(({ id }) => id === queuedReportId));
  return report ? <RefusedReport report={report} /> : <NewReport resourceId={resourceId} />;
}
