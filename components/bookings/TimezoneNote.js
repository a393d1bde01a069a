import { useOfficeTime } from '../../hooks/useClock';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../styles/colors';
import { AppText } from '../AppText';

/** Names the organisation's timezone when the phone shows another time at `instant`. */
export function TimezoneNote({ instant, align }) {
  const { t } = useTranslation();
  const timezoneNote = useOfficeTime().formatTimezoneNote(instant);
  if (!timezoneNote) return null;
  return (
    <AppText variant="caption" color={colors.textSecondary} align={align}>
      {t('bookings.timezoneNote', { timezoneNote })}
    </AppText>
  );
}
