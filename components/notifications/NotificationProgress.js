import Bell from 'lucide-react-native/icons/bell';
import { ActivityIndicator } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTranslation } from '../../hooks/useTranslation';
import { setTappedPayload, useNotificationTapStore } from '../../stores/notificationTapStore';
import { colors } from '../../styles/colors';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

// The dialog would only flash before a faster answer.
const SHOW_DELAY = 400;

/** A dialog for the time in which the subject of a tapped notification loads. */
export function NotificationProgress() {
  const { t } = useTranslation();
  const isLoading = useNotificationTapStore((state) => state.payload !== null);
  const isSlow = useDebouncedValue(isLoading, SHOW_DELAY);
  if (!isLoading || !isSlow) return null;

  const cancelTap = () => setTappedPayload(null);
  return (
    <Dialog icon={Bell} title={t('notifications.opening')} onClose={cancelTap}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.textAccent} />
      <Button label={t('common.cancel')} variant="text" onPress={cancelTap} />
    </Dialog>
  );
}
