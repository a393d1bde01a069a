import { FloorWizard } from '../../components/admin/floors/FloorWizard';
import { PendingScreen } from '../../components/PendingScreen';
import { useBuildings } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';

/** Adds a floor. The optional `buildingId` parameter preselects its building. */
export function AddFloorScreen({ route }) {
  const { t } = useTranslation();
  const query = useBuildings();
  if (query.data) {
    return <FloorWizard buildings={query.data} initialBuildingId={route.params?.buildingId} />;
  }
  return <PendingScreen title={t('admin.floor.add')} query={query} />;
}
