import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldX from 'lucide-react-native/icons/shield-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from '../hooks/useTranslation';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/** The view for a query that failed without data. */
export function ErrorState({ error, onRetry }) {
  const { t, formatError } = useTranslation();
  const action = { label: t('common.retry'), icon: RotateCw, onPress: () => onRetry() };

  if (error.status === 403) {
    const title = t('common.accessDenied.title');
    return <EmptyState icon={ShieldX} title={title} message={formatError(error)} />;
  }
  if (error.code === 'unreachable') {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('common.offline.emptyTitle')}
        message={t('common.offline.emptyMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('common.loadFailed')}
      message={formatError(error)}
      action={action}
    />
  );
}

/** Renders `children(data)` once `query` has data, and until then its skeleton or its error. */
export function QueryState({ query, skeleton = <SkeletonList />, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
