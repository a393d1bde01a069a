import { FloorEditor } from '../../components/admin/editor/FloorEditor';
import { MapSkeleton } from '../../components/map/MapSkeleton';
import { ErrorState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFloor, useFloorResources } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';

export function FloorEditorScreen({ route }) {
  const { t } = useTranslation();
  const { floorId } = route.params;
  const floorQuery = useFloor(floorId);
  const resourcesQuery = useFloorResources(floorId);
  const error = floorQuery.error ?? resourcesQuery.error;
  const isDeleted = error?.code === 'not_found';

  if (floorQuery.data && resourcesQuery.data && !isDeleted) {
    return (
      <FloorEditor key={floorId} floor={floorQuery.data} savedResources={resourcesQuery.data} />
    );
  }

  function refetchFloor() {
    floorQuery.refetch();
    resourcesQuery.refetch();
  }

  return (
    <Screen title={t('admin.plan.label')}>
      {error ? <ErrorState error={error} onRetry={refetchFloor} /> : <MapSkeleton />}
    </Screen>
  );
}
