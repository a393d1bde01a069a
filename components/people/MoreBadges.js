import { useFaultCounts } from '../../hooks/useFaults';
import { useUnreadCount } from '../../hooks/useNotifications';
import { useQueuedReports } from '../../hooks/useReportQueue';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../Badge';

export function UnreadBadge() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return count > 0 && <Badge label={t('people.more.unreadCount', { count })} />;
}

export function UnsentReportsBadge() {
  const { t } = useTranslation();
  const count = useQueuedReports().length;
  return count > 0 && <Badge tone="warning" label={t('people.more.unsentCount', { count })} />;
}

export function OpenFaultsBadge() {
  const { t } = useTranslation();
  const count = useFaultCounts().data?.open ?? 0;
  return count > 0 && <Badge tone="warning" label={t('people.more.openCount', { count })} />;
}
