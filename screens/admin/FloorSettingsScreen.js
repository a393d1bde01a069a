import { FloorSettingsForm } from '../../components/admin/floors/FloorSettingsForm';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useFloor } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';

export function FloorSettingsScreen({ route }) {
  const { t } = useTranslation();
  const query = useFloor(route.params.floorId);
  if (query.data) return <FloorSettingsForm key={query.data.id} floor={query.data} />;
  return (
    <Screen title={t('admin.floor.settings')}>
      <ScrollBody>
        <QueryState query={query} />
      </ScrollBody>
    </Screen>
  );
}
