import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { EmptyState } from '../components/EmptyState';
import { STATUS_ICONS, STATUS_TONES } from '../components/faults/faultAppearance';
import { FaultCard } from '../components/faults/FaultCard';
import { FloorFilter } from '../components/faults/FloorFilter';
import { StatusChangeSheet } from '../components/faults/StatusChangeSheet';
import { QueryList } from '../components/QueryList';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { SegmentedControl } from '../components/SegmentedControl';
import { useFaultCounts, useFaultList } from '../hooks/useFaults';
import { useTranslation } from '../hooks/useTranslation';
import { spacing } from '../styles/spacing';
import { UNRESOLVED_STATUSES } from '../utils/faults';

const SEGMENTS = {
  unresolved: { statuses: UNRESOLVED_STATUSES, emptyIcon: STATUS_ICONS.resolved },
  resolved: { statuses: ['resolved'], emptyIcon: STATUS_ICONS.inProgress },
  rejected: { statuses: ['rejected'], emptyIcon: STATUS_ICONS.rejected },
};

export function FaultsScreen() {
  const { t } = useTranslation();
  const [segment, setSegment] = useState('unresolved');
  const [floorId, setFloorId] = useState();
  const [change, setChange] = useState(null);
  const query = useFaultList({ statuses: SEGMENTS[segment].statuses, floorId });
  const countsQuery = useFaultCounts(floorId);
  const counts = countsQuery.data;

  function renderFault({ item: fault, index }) {
    const { status } = fault;
    const isFirstOfStatus = query.data.items[index - 1]?.status !== status;
    return (
      <View style={styles.item}>
        {isFirstOfStatus && (
          <SectionHeader title={t(`faults.status.${status}`)}>
            {counts && <Badge label={String(counts[status])} tone={STATUS_TONES[status]} />}
          </SectionHeader>
        )}
        <FaultCard fault={fault} onSelectStatus={setChange} />
      </View>
    );
  }

  const segmentOptions = Object.keys(SEGMENTS).map((value) => ({
    value,
    label: t(`faults.list.${value}.label`),
  }));

  return (
    <Screen
      title={t('faults.list.title')}
      subtitle={counts && t('faults.list.summary', counts)}
      offlineMessage={t('faults.list.offline')}
    >
      <QueryList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
        renderItem={renderFault}
        header={
          <View style={styles.filters}>
            <SegmentedControl options={segmentOptions} value={segment} onChange={setSegment} />
            <FloorFilter floorId={floorId} onChange={setFloorId} />
          </View>
        }
        emptyState={
          <EmptyState
            icon={SEGMENTS[segment].emptyIcon}
            title={t(`faults.list.${segment}.emptyTitle`)}
            message={t(`faults.list.${segment}.emptyMessage`)}
            action={
              floorId && {
                label: t('faults.list.showAllFloors'),
                onPress: () => setFloorId(undefined),
              }
            }
          />
        }
      />
      {change && <StatusChangeSheet {...change} onClose={() => setChange(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.control },
  item: { gap: spacing.card },
});
