import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useServices } from '../../context/ServicesContext';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SwitchRow } from '../SwitchRow';

export function NotificationSetting() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { isEnabled, isDenied, setEnabled } = useNotificationSettings();
  const action = { label: t('settings.notifications.openSettings'), onPress: device.openSettings };
  // Android 14 denies exact alarms by default, and expo-notifications does not report that.
  const hasAlarmHint = device.platform === 'android' && isEnabled && !isDenied;

  return (
    <Card>
      <SwitchRow
        icon={Bell}
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.description')}
        value={isEnabled}
        onValueChange={setEnabled}
      />
      {isDenied && (
        <Notice icon={BellOff} message={t('settings.notifications.denied')} action={action} />
      )}
      {hasAlarmHint && (
        <Notice
          tone="neutral"
          icon={AlarmClock}
          message={t('settings.notifications.alarmHint')}
          action={action}
        />
      )}
    </Card>
  );
}
