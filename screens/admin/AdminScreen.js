import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { BuildingCard } from '../../components/admin/floors/BuildingCard';
import { BuildingSheet } from '../../components/admin/floors/BuildingSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { QueryState } from '../../components/QueryState';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonList } from '../../components/Skeleton';
import { useOrganisation } from '../../hooks/useAccount';
import { useBuildings } from '../../hooks/useFloors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';

const NEW_BUILDING = { name: '' };

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const organisation = useOrganisation();
  const isOnline = useIsOnline();
  const buildingsQuery = useBuildings();
  const [editedBuilding, setEditedBuilding] = useState(null);

  function renderBuildings(buildings) {
    if (buildings.length === 0) {
      return (
        <EmptyState
          isCompact
          icon={Building}
          title={t('admin.home.emptyTitle')}
          message={t('admin.home.emptyMessage')}
          action={{
            label: t('admin.floor.add'),
            icon: Plus,
            disabled: !isOnline,
            onPress: () => navigation.navigate('AdminFloorForm'),
          }}
        />
      );
    }
    return (
      <>
        {buildings.map((building) => (
          <BuildingCard
            key={building.id}
            building={building}
            onEdit={() => setEditedBuilding(building)}
          />
        ))}
        <Button
          label={t('admin.building.add')}
          icon={Plus}
          variant="text"
          disabled={!isOnline}
          onPress={() => setEditedBuilding(NEW_BUILDING)}
        />
      </>
    );
  }

  return (
    <Screen title={t('admin.home.title')} subtitle={organisation.name}>
      <ScrollBody onRefresh={buildingsQuery.refetch}>
        <RowCard
          leading={<IconTile icon={Users} />}
          title={t('admin.home.members')}
          subtitle={t('admin.home.membersHint')}
          onPress={() => navigation.navigate('AdminMembers')}
        />
        <RowCard
          leading={<IconTile icon={SlidersHorizontal} />}
          title={t('admin.home.organisation')}
          subtitle={t('admin.home.organisationHint')}
          onPress={() => navigation.navigate('AdminOrganisation')}
        />
        <SectionHeader title={t('admin.home.buildings')} />
        <QueryState query={buildingsQuery} skeleton={<SkeletonList rowCount={3} />}>
          {renderBuildings}
        </QueryState>
      </ScrollBody>
      {editedBuilding && (
        <BuildingSheet building={editedBuilding} onClose={() => setEditedBuilding(null)} />
      )}
    </Screen>
  );
}
