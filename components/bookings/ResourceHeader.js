import { StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCapacity, formatKind, formatLocation } from '../../utils/bookings/labels';
import { formatAttribute, joinDetails } from '../../utils/resourceLabels';
import { Chip, ChipRow } from '../Chip';
import { getAttributeIcon, getResourceIcon } from '../resourceIcons';
import { BookingBadge } from './BookingBadge';
import { SheetHeader } from './SheetHeader';
import { STATUS_TONES, StatusBadge } from './StatusBadge';

/** Name, type, capacity, attributes, and the state of the member's `booking` or else `status`. */
export function ResourceHeader({ resource, status, booking }) {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    formatKind(resource, t),
    formatCapacity(resource, t),
    formatLocation(resource),
  );
  const statusBadge = status && <StatusBadge status={status} />;

  return (
    <>
      <SheetHeader
        icon={getResourceIcon(resource)}
        tone={status && !booking ? STATUS_TONES[status.state] : 'accent'}
        title={resource.name}
        subtitle={subtitle}
        badge={booking ? <BookingBadge booking={booking} /> : statusBadge}
      />
      {resource.attributes.length > 0 && (
        <ChipRow style={styles.attributes}>
          {resource.attributes.map((attribute) => (
            <Chip
              key={attribute}
              icon={getAttributeIcon(attribute)}
              label={formatAttribute(attribute, t)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  attributes: { marginVertical: -4 },
});
