import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../Notice';

/** Says why the booking buttons beside it are disabled. */
export function OfflineNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice icon={WifiOff} message={t('bookings.offline')} />;
}
