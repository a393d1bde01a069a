import { SpaceSearch } from '../components/bookings/SpaceSearch';
import { Screen } from '../components/Screen';
import { useCurrentFloor } from '../hooks/useCurrentFloor';
import { useSearchCriteria } from '../hooks/useSearchCriteria';
import { useTranslation } from '../hooks/useTranslation';

export function EquipmentScreen() {
  const { t } = useTranslation();
  const { floor } = useCurrentFloor();
  const criteria = useSearchCriteria('equipment');
  return (
    <Screen
      title={t('bookings.search.equipmentTitle')}
      offlineMessage={t('bookings.offlineBanner')}
    >
      <SpaceSearch criteria={criteria} floor={floor} />
    </Screen>
  );
}
