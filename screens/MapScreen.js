import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { EmptyState } from '../components/EmptyState';
import { FloorMap } from '../components/map/FloorMap';
import { MapSkeleton } from '../components/map/MapSkeleton';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { ScrollBody } from '../components/ScrollBody';
import { useMembership } from '../hooks/useAccount';
import { useCurrentFloor } from '../hooks/useCurrentFloor';
import { useTranslation } from '../hooks/useTranslation';
import { ADMIN_ROLES } from '../utils/roles';

export function MapScreen({ navigation }) {
  const { t } = useTranslation();
  const { role, organisation } = useMembership();
  const { buildingsQuery, floor, hasFloors } = useCurrentFloor();
  if (floor) return <FloorMap floor={floor} />;

  const isAdmin = ADMIN_ROLES.includes(role);
  const addFloorAction = {
    label: t('map.empty.addFloor'),
    icon: Plus,
    onPress: () => navigation.navigate('AdminFloorForm'),
  };
  const emptyState = (
    <ScrollBody onRefresh={buildingsQuery.refetch}>
      <EmptyState
        icon={MapPin}
        title={t('map.empty.title')}
        message={isAdmin ? t('map.empty.adminMessage') : t('map.empty.message')}
        action={isAdmin && addFloorAction}
      />
    </ScrollBody>
  );

  return (
    <Screen title={t('common.tabs.Map')} subtitle={organisation.name}>
      <QueryState query={buildingsQuery} skeleton={<MapSkeleton />}>
        {() => (hasFloors ? <MapSkeleton /> : emptyState)}
      </QueryState>
    </Screen>
  );
}
