import { FloorWizard } from '../../components/admin/floors/FloorWizard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useBuildings } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';

/** Adds a floor. The optional `buildingId` parameter preselects its building. */
export function AddFloorScreen({ route }) {
  const { t } = useTranslation();
  const query = useBuildings();
  if (query.data) {
    return <FloorWizard buildings={query.data} initialBuildingId={route.params?.buildingId} />;
  }
  return (
    <Screen title={t('admin.floor.add')}>
      <ScrollBody>
        <QueryState query={query} />
      </ScrollBody>
    </Screen>
  );
}
