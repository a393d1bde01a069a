import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { NotificationCard } from '../components/notifications/NotificationCard';
import { QueryList } from '../components/QueryList';
import { Screen } from '../components/Screen';
import { useErrorToast } from '../hooks/useErrorToast';
import { useIsOnline } from '../hooks/useIsOnline';
import { useMarkNotificationsRead, useNotifications } from '../hooks/useNotifications';
import { useTranslation } from '../hooks/useTranslation';
import { setTappedPayload } from '../stores/notificationTapStore';
import { getPayload } from '../utils/notificationMessages';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const unreadCount = query.data?.unreadCount ?? 0;

  function openNotification(notification) {
    if (notification.readAt === null) markRead.mutate([notification.id]);
    setTappedPayload(getPayload(notification));
  }

  function markAllRead() {
    markRead.mutate(undefined, { onError: (error) => showError(error, markAllRead) });
  }

  const markAllButton = (
    <IconButton
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      disabled={!isOnline || markRead.isPending}
      onPress={markAllRead}
    />
  );

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
      trailing={unreadCount > 0 && markAllButton}
    >
      <QueryList
        query={query}
        renderItem={({ item }) => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'FindSpace' }),
            }}
          />
        }
      />
    </Screen>
  );
}
