import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { Badge } from '../Badge';

export const STATUS_TONES = {
  free: 'success',
  booked: 'danger',
  outOfService: 'neutral',
  notBookable: 'neutral',
};

/** Shows a result of `getResourceStatus`: "Free till 11:30". */
export function StatusBadge({ status: { state, until } }) {
  const { t } = useTranslation();
  const { formatTime } = useOfficeTime();
  const label = until
    ? t(`bookings.statusUntil.${state}`, { time: formatTime(until) })
    : t(`resources.state.${state}`);
  return <Badge label={label} tone={STATUS_TONES[state]} />;
}
