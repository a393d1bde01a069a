import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';

/** The Book button of a row. It is disabled offline and while `flow` books another resource. */
export function BookButton({ resource, flow, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLoading = flow.pendingResourceId === resource.id;
  return (
    <Button
      isCompact
      label={t('bookings.book')}
      aria-label={t('bookings.bookResource', { name: resource.name })}
      isLoading={isLoading}
      disabled={!isOnline || (flow.pendingResourceId !== null && !isLoading)}
      onPress={onPress}
    />
  );
}
