import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { requestConfirmation } from '../stores/overlayStore';
import { useApi } from './useApi';
import { useEndSession } from './useSession';
import { useTranslation } from './useTranslation';

/** `signOut` asks first, then revokes the session. The phone signs out even while offline. */
export function useSignOut() {
  const api = useApi();
  const { t } = useTranslation();
  const endSession = useEndSession();
  const logout = useMutation({ mutationFn: () => api.post('/auth/logout'), onSettled: endSession });

  async function signOut() {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('common.signOut.title'),
      message: t('common.signOut.message'),
      confirmLabel: t('common.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) logout.mutate();
  }

  return { signOut, isSigningOut: logout.isPending };
}
