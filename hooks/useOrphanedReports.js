import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { requestConfirmation } from '../stores/overlayStore';
import { useReportQueueStore } from '../stores/reportQueueStore';
import { useAccount } from './useAccount';
import { useReportQueue } from './useReportQueue';
import { useTranslation } from './useTranslation';

/**
 * Offers to discard the queued reports of organisations that the user no longer belongs to, which
 * no screen lists. After Cancel, the question returns when the app next starts.
 */
export function useOrphanedReports() {
  const { t } = useTranslation();
  const { userId, memberships } = useAccount();
  const reportQueue = useReportQueue();
  const isOrphaned = (report) =>
    report.userId === userId && !memberships.some(({ orgId }) => orgId === report.orgId);
  const reports = useReportQueueStore(useShallow((state) => state.reports.filter(isOrphaned)));
  const count = reports.length;

  const offerDiscard = useEffectEvent(async () => {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('faults.queue.orphanedTitle', { count }),
      message: t('faults.queue.orphanedMessage', { count, name: reports[0].resource.name }),
      confirmLabel: t('faults.queue.discard'),
      isDestructive: true,
    });
    if (isConfirmed) reports.forEach(({ id }) => reportQueue.discardReport(id));
  });

  useEffect(() => {
    if (count > 0) offerDiscard();
  }, [count]);
}
