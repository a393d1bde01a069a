import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { parseInstant } from '../../utils/time';
import { EmptyState } from '../EmptyState';

/** No result for `criteria`. It offers `suggestedStart`, the nearest time that has one. */
export function SearchEmptyState({ criteria, suggestedStart }) {
  const { t } = useTranslation();
  const { formatDayTime } = useOfficeTime();
  const action = suggestedStart && {
    icon: Clock,
    label: formatDayTime(suggestedStart),
    onPress: () => criteria.selectStart(parseInstant(suggestedStart)),
  };
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t(`bookings.search.emptyTitle.${criteria.type}`)}
      message={
        action
          ? t('bookings.search.suggestion')
          : t(`bookings.search.emptyMessage.${criteria.type}`)
      }
      action={action}
    />
  );
}
