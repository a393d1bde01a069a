import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import { useNow, useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { applyAlpha, colors } from '../../styles/colors';
import { radii } from '../../styles/spacing';
import { formatNotification } from '../../utils/notificationMessages';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

const KIND_TILES = {
  bookingReminder: { icon: AlarmClock, tone: 'accent' },
  bookingAutoReleased: { icon: TimerOff, tone: 'danger' },
  resourceOutOfService: { icon: Ban, tone: 'warning' },
  resourceDeleted: { icon: CalendarX, tone: 'danger' },
  faultReported: { icon: TriangleAlert, tone: 'warning' },
  faultStatusChanged: { icon: Wrench, tone: 'accent' },
};

/** @param {{notification: import('../../api/client').Schemas['Notification']}} props */
export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const { timezone, formatAge } = useOfficeTime();
  const now = useNow();
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={onPress} style={[styles.card, isUnread && styles.unreadCard]}>
      <IconTile {...KIND_TILES[notification.kind]} size={42} />
      <View style={styles.text}>
        <AppText variant="control">{formatNotification(notification, { t, timezone })}</AppText>
        {Boolean(notification.values.note) && (
          <AppText variant="caption" numberOfLines={3}>
            {notification.values.note}
          </AppText>
        )}
        <AppText variant="caption" color={colors.textSecondary}>
          {formatAge(notification.createdAt, now)}
        </AppText>
      </View>
      {isUnread && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  unreadCard: { borderColor: applyAlpha(colors.accent, 0.55) },
  text: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
});
