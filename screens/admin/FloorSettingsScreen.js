import { FloorSettingsForm } from '../../components/admin/floors/FloorSettingsForm';
import { PendingScreen } from '../../components/PendingScreen';
import { useFloor } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';

export function FloorSettingsScreen({ route }) {
  const { t } = useTranslation();
  const query = useFloor(route.params.floorId);
  if (query.data) return <FloorSettingsForm key={query.data.id} floor={query.data} />;
  return <PendingScreen title={t('admin.floor.settings')} query={query} />;
}
