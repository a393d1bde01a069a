import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../Notice';
import { ErrorState } from '../QueryState';
import { MapSkeleton } from './MapSkeleton';
import { PlanCanvas } from './PlanCanvas';
import { ResourceList } from './ResourceList';

/** The floor as a plan or a list, with its loading and error states. */
export function FloorContent({
  layoutQuery,
  availabilityQuery,
  selection,
  isListShown,
  is3d,
  hasCameraButtons,
  insets,
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!layoutQuery.data) {
    if (!layoutQuery.isError) return <MapSkeleton {...insets} />;
    return (
      <View
        style={[styles.error, { marginTop: insets.topInset, marginBottom: insets.bottomInset }]}
      >
        <ErrorState error={layoutQuery.error} onRetry={layoutQuery.refetch} />
      </View>
    );
  }

  function renderNotice() {
    if (layoutQuery.data.resources.length === 0) {
      return <Notice tone="accent" icon={Info} message={t('map.noResources')} />;
    }
    if (availabilityQuery.data || !availabilityQuery.isError) return null;
    if (!isOnline) return <Notice message={t('map.availability.offline')} />;
    const action = { label: t('common.retry'), onPress: availabilityQuery.refetch };
    return <Notice tone="danger" message={t('map.availability.failed')} action={action} />;
  }

  const sharedProps = {
    ...insets,
    pins: selection.visiblePins,
    notice: renderNotice(),
    onPinPress: selection.selectResource,
  };
  if (isListShown) {
    const refetch = () => Promise.all([layoutQuery.refetch(), availabilityQuery.refetch()]);
    return <ResourceList {...sharedProps} query={{ ...layoutQuery, refetch }} />;
  }
  return (
    <PlanCanvas
      {...sharedProps}
      {...layoutQuery.data}
      is3d={is3d}
      hasCameraButtons={hasCameraButtons}
      selectedResourceId={selection.highlightedId}
      focusPoint={selection.focusPoint}
      onPlanPress={selection.clearSelection}
    />
  );
}

const styles = StyleSheet.create({
  error: { flex: 1 },
});
