import { useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFloor, useFloorResources } from '../../hooks/useFloors';
import { useTranslation } from '../../hooks/useTranslation';
import { createResourceSheetStore } from '../../stores/createResourceSheetStore';
import { useMapStore } from '../../stores/mapStore';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { SkeletonList } from '../Skeleton';
import { ResourceDetails } from './ResourceDetails';

/** The height that stays above the sheet, for the Map's header and the selected pin. */
const MIN_UNCOVERED_HEIGHT = 180;
const MAX_HEIGHT_RATIO = 0.74;

function locateResource(resource, floor) {
  return {
    ...resource,
    floorName: floor.name,
    buildingId: floor.buildingId,
    buildingName: floor.buildingName,
    zoneName: floor.zones.find(({ id }) => id === resource.zoneId)?.name,
  };
}

/** Reads the resource from the floor's data, which the Map has loaded and keeps offline. */
function ResourceLoader({ floorId, resourceId, range, store }) {
  const { t, formatError } = useTranslation();
  const floorQuery = useFloor(floorId);
  const resourcesQuery = useFloorResources(floorId);
  const floor = floorQuery.data;
  const resource = resourcesQuery.data?.find(({ id }) => id === resourceId);
  if (floor && resource) {
    return (
      <ResourceDetails resource={locateResource(resource, floor)} range={range} store={store} />
    );
  }

  const queries = [floorQuery, resourcesQuery];
  if (queries.some((query) => query.isFetching)) return <SkeletonList rowCount={2} />;

  const failedQuery = queries.find((query) => query.isError);
  if (!failedQuery) return <Notice message={t('bookings.resourceDeleted')} />;
  const action = { label: t('common.retry'), onPress: () => failedQuery.refetch() };
  return <Notice tone="danger" message={formatError(failedQuery.error)} action={action} />;
}

/** Returns a new store for each `resourceId` and `range`, and resets it when the Map is centred. */
function useSheetStore(resourceId, range) {
  const focus = useMapStore((state) => state.focus);
  const store = useMemo(() => resourceId && createResourceSheetStore(range), [resourceId, range]);
  useEffect(() => {
    if (focus) store?.setState(store.getInitialState());
  }, [store, focus]);
  return store;
}

/** The sheet of the resource selected on the Map. `range` is the viewed range, or null for now. */
export function ResourceSheet({ floorId, resourceId, range, onClose, onHeightChange }) {
  const { height } = useWindowDimensions();
  const store = useSheetStore(resourceId, range);
  return (
    <Sheet
      isOpen={Boolean(resourceId)}
      hasBackdrop={false}
      heightRatio={Math.min(1 - MIN_UNCOVERED_HEIGHT / height, MAX_HEIGHT_RATIO)}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <ResourceLoader
        key={`${resourceId}:${range?.start}`}
        floorId={floorId}
        resourceId={resourceId}
        range={range}
        store={store}
      />
    </Sheet>
  );
}
