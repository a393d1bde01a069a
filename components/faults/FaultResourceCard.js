import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { useCentreOnResource } from '../../hooks/useCentreOnResource';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, spacing } from '../../styles/spacing';
import { joinDetails } from '../../utils/resourceLabels';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { PlanThumbnail } from '../map/PlanThumbnail';
import { Notice } from '../Notice';
import { getResourceIcon } from '../resourceIcons';
import { ServiceStatusButton } from './ServiceStatusButton';

/** Where a fault is, with the actions on its resource. */
export function FaultResourceCard({ resource, isStaff }) {
  const { t } = useTranslation();
  const centreOnResource = useCentreOnResource();
  if (resource.isDeleted) return <Notice tone="neutral" message={t('errors.resource_deleted')} />;

  const isOutOfService = resource.status === 'outOfService';
  const location = [resource.zoneName, resource.floorName].filter(Boolean).join(', ');
  const subtitleParts = [
    resource.buildingName,
    isOutOfService && t('resources.state.outOfService'),
  ];

  return (
    <Card>
      <View style={styles.thumbnail}>
        <PlanThumbnail floorId={resource.floorId} resourceId={resource.id} height={110} />
      </View>
      <ListRow
        leading={
          <IconTile icon={getResourceIcon(resource)} tone={isOutOfService ? 'neutral' : 'accent'} />
        }
        title={location}
        subtitle={joinDetails(...subtitleParts)}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          isCompact
          icon={MapPin}
          label={t('faults.detail.showOnMap')}
          onPress={() => centreOnResource(resource)}
          style={styles.action}
        />
        {isStaff && (
          <ServiceStatusButton
            resource={resource}
            variant="secondary"
            isCompact
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.tile },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  action: { flexGrow: 1, paddingHorizontal: spacing.control },
});
