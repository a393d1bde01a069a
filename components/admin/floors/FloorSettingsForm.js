import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useFloorSettings } from '../../../hooks/useFloorSettings';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing } from '../../../styles/spacing';
import { formatWidthLabel } from '../../../utils/admin/floorForm';
import { formatFloorSize } from '../../../utils/admin/floorSize';
import { joinDetails } from '../../../utils/resourceLabels';
import { Button } from '../../Button';
import { Screen } from '../../Screen';
import { ScrollBody } from '../../ScrollBody';
import { FloorNameFields, WidthField } from './FloorFields';
import { PlanField } from './PlanField';
import { RescalePreview } from './RescalePreview';
import { StepActions } from './StepActions';

/** Changes or deletes `floor`. A new plan or width is saved only after a preview with the pins. */
export function FloorSettingsForm({ floor }) {
  const { t, language } = useTranslation();
  const isOnline = useIsOnline();
  const settings = useFloorSettings(floor);
  const { values, errors, size, upload, previewFloor } = settings;
  const form = { values, errors, onChange: settings.changeValues };
  const saveState = { error: settings.saveError, isLoading: settings.isSaving };

  if (previewFloor) {
    const sizes = [floor, previewFloor].map((item) => formatFloorSize(item, language));
    return (
      <Screen
        title={t('admin.review.title')}
        subtitle={sizes.join(' → ')}
        footer={
          <StepActions
            {...saveState}
            label={t('admin.review.apply')}
            disabled={!isOnline}
            onPress={settings.submitForm}
            onPrevious={settings.closePreview}
          />
        }
      >
        <RescalePreview floor={floor} newFloor={previewFloor} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('admin.floor.settings')}
      subtitle={joinDetails(floor.name, floor.buildingName)}
      footer={
        <StepActions
          {...saveState}
          label={settings.requiresPreview ? t('admin.review.open') : t('common.save')}
          disabled={!isOnline || !settings.hasChanges || Boolean(upload.transfer)}
          onPress={settings.submitForm}
        />
      }
    >
      <ScrollBody>
        <FloorNameFields {...form} />
        <WidthField {...form} size={size} />
        <PlanField
          plan={settings.plan}
          upload={upload}
          matchAppColours={values.matchAppColours}
          widthLabel={formatWidthLabel(size, language)}
          onChange={settings.changeValues}
        />
        <Button
          label={t('admin.floor.delete')}
          icon={Trash}
          variant="danger"
          isCompact
          isLoading={settings.isDeleting}
          disabled={!isOnline}
          onPress={settings.deleteFloor}
          style={styles.deletion}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deletion: { marginTop: spacing.card },
});
