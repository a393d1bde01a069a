import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFloorResources } from '../../../hooks/useFloors';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing } from '../../../styles/spacing';
import { hasSameShape, rescaleLayout } from '../../../utils/admin/floorSize';
import { MapSkeleton } from '../../map/MapSkeleton';
import { PlanCanvas } from '../../map/PlanCanvas';
import { Notice } from '../../Notice';
import { QueryState } from '../../QueryState';

function RescaledPlan({ floor, newFloor, resources }) {
  const layout = useMemo(
    () => rescaleLayout({ zones: floor.zones, resources }, floor, newFloor),
    [floor, newFloor, resources],
  );
  return <PlanCanvas floor={newFloor} zones={layout.zones} resources={layout.resources} />;
}

/** Shows the pins and zones of `floor` where they will be on the plan of `newFloor`. */
export function RescalePreview({ floor, newFloor }) {
  const { t } = useTranslation();
  const resourcesQuery = useFloorResources(floor.id);
  return (
    <>
      <QueryState query={resourcesQuery} skeleton={<MapSkeleton />}>
        {(resources) => <RescaledPlan floor={floor} newFloor={newFloor} resources={resources} />}
      </QueryState>
      <View style={styles.notice}>
        {hasSameShape(floor, newFloor) ? (
          <Notice tone="accent" icon={Ruler} message={t('admin.review.message')} />
        ) : (
          <Notice message={t('admin.review.shapeChanged')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingTop: spacing.card },
});
