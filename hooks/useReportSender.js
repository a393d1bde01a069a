import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../stores/overlayStore';
import { getQueuedReport, getUserReports, useReportQueueStore } from '../stores/reportQueueStore';
import { useMembership } from './useAccount';
import { invalidateFaults } from './useFaults';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useReportQueue } from './useReportQueue';
import { useTranslation } from './useTranslation';

const RETRY_INTERVAL = 20_000;

/** Sends the user's waiting reports one at a time while the app is online. Mounted once. */
export function useReportSender() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const reportQueue = useReportQueue();
  const { userId } = useMembership();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  function announceOutcome(outcome, { resource }) {
    if (outcome === 'sent') {
      invalidateFaults(queryClient);
      showToast(t('faults.queue.sent', { name: resource.name }));
    } else if (outcome === 'refused') {
      showToast(t('faults.queue.refused'), {
        tone: 'danger',
        action: { label: t('faults.queue.view'), onPress: () => navigation.navigate('MyReports') },
      });
    }
  }

  const sendWaitingReports = useEffectEvent(async () => {
    for (const { id } of getUserReports(userId)) {
      if (useReportQueueStore.getState().sendingIds.length > 0) return;
      // The member may have discarded the report during an earlier request.
      const report = getQueuedReport(id);
      if (report && !report.refusalCode) {
        const { outcome } = await reportQueue.resendReport(report);
        announceOutcome(outcome, report);
      }
    }
  });

  useEffect(() => {
    if (!isOnline || !isAppActive) return undefined;
    sendWaitingReports();
    const timer = setInterval(() => sendWaitingReports(), RETRY_INTERVAL);
    return () => clearInterval(timer);
  }, [isOnline, isAppActive]);
}
