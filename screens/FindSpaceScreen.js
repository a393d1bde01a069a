import { PanicButton } from '../components/bookings/PanicButton';
import { SpaceSearch } from '../components/bookings/SpaceSearch';
import { createTypeOptions } from '../components/resourceTypeOptions';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useOrganisation } from '../hooks/useAccount';
import { useCurrentFloor } from '../hooks/useCurrentFloor';
import { useSearchCriteria } from '../hooks/useSearchCriteria';
import { useTranslation } from '../hooks/useTranslation';

export function FindSpaceScreen() {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const { floor } = useCurrentFloor();
  const criteria = useSearchCriteria('desk');

  return (
    <Screen
      title={t('bookings.search.title')}
      subtitle={floor?.buildingName ?? organisation.name}
      offlineMessage={t('bookings.offlineBanner')}
    >
      <SpaceSearch criteria={criteria} floor={floor}>
        <PanicButton floorName={floor?.name} />
        <SegmentedControl
          options={createTypeOptions(t)}
          value={criteria.type}
          onChange={(type) => criteria.updateInputs({ type })}
        />
      </SpaceSearch>
    </Screen>
  );
}
