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
import { useSwitchOrganisation } from './useSwitchOrganisation';
import { useTranslation } from './useTranslation';

const RETRY_INTERVAL = 20_000;

/** Returns a function that opens My reports in the organisation `reportOrgId`. */
function useOpenMyReports() {
  const navigation = useNavigation();
  const { orgId } = useMembership();
  const switchOrganisation = useSwitchOrganisation();
  const requestedOrgId = useReportQueueStore((state) => state.requestedOrgId);
  const setRequestedOrgId = useReportQueueStore((state) => state.setRequestedOrgId);

  useEffect(() => {
    if (requestedOrgId !== orgId) return;
    setRequestedOrgId(null);
    navigation.navigate('MyReports');
  }, [navigation, orgId, requestedOrgId, setRequestedOrgId]);

  return async function openMyReports(reportOrgId) {
    const isSelected = reportOrgId === orgId || (await switchOrganisation(reportOrgId));
    if (isSelected) setRequestedOrgId(reportOrgId);
  };
}

/** Sends the user's waiting reports one at a time while the app is online. Mounted once. */
export function useReportSender() {
  const openMyReports = useOpenMyReports();
  const queryClient = useQueryClient();
  const { t } = useTranslation();
  const reportQueue = useReportQueue();
  const { userId } = useMembership();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  function announceOutcome({ outcome, refusalCode }, { resource, orgId }) {
    if (outcome === 'sent') {
      invalidateFaults(queryClient);
      showToast(t('faults.queue.sent', { name: resource.name }));
    } else if (refusalCode === 'no_membership') {
      // `useOrphanedReports` tells the user once the account no longer lists the membership.
      queryClient.invalidateQueries({ queryKey: ['me'] });
    } else if (outcome === 'refused') {
      showToast(t('faults.queue.refused'), {
        tone: 'danger',
        action: { label: t('faults.queue.view'), onPress: () => openMyReports(orgId) },
      });
    }
  }

  const sendWaitingReports = useEffectEvent(async () => {
    for (const { id } of getUserReports(userId)) {
      if (useReportQueueStore.getState().sendingIds.length > 0) return;
      // The member may have discarded the report during an earlier request.
      const report = getQueuedReport(id);
      if (report && !report.refusalCode) {
        announceOutcome(await reportQueue.resendReport(report), report);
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
