import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { requestConfirmation } from '../stores/overlayStore';
import { getUserReports } from '../stores/reportQueueStore';
import { useAccount } from './useAccount';
import { useApi } from './useApi';
import { useReportQueue } from './useReportQueue';
import { useEndSession } from './useSession';
import { useTranslation } from './useTranslation';

/** `signOut` asks first, then revokes the session. The phone signs out even while offline. */
export function useSignOut() {
  const api = useApi();
  const { t } = useTranslation();
  const endSession = useEndSession();
  const userId = useAccount()?.userId;
  const reportQueue = useReportQueue();
  const logout = useMutation({ mutationFn: () => api.post('/auth/logout'), onSettled: endSession });

  async function signOut() {
    const unsentReports = getUserReports(userId);
    const count = unsentReports.length;
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('common.signOut.title'),
      message:
        count > 0 ? t('faults.queue.signOutMessage', { count }) : t('common.signOut.message'),
      confirmLabel: t(count > 0 ? 'faults.queue.signOutAction' : 'common.signOut.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    unsentReports.forEach((report) => reportQueue.discardReport(report.id));
    logout.mutate();
  }

  return { signOut, isSigningOut: logout.isPending };
}
