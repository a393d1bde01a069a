import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { StyleSheet, View } from 'react-native';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing } from '../../../styles/spacing';
import {
  parseFormValues,
  renameEquipment,
  validateFormValues,
} from '../../../utils/admin/resourceForm';
import { hasErrors } from '../../../utils/admin/validation';
import { Button } from '../../Button';
import { Notice } from '../../Notice';
import { createTypeOptions } from '../../resourceTypeOptions';
import { SegmentedControl } from '../../SegmentedControl';
import { SwitchRow } from '../../SwitchRow';
import { TextField } from '../../TextField';
import { AttributeField } from './AttributeField';
import { EquipmentTypeField } from './EquipmentTypeField';

/** The fields of a resource, or with `isRow` those that the desks of a row share. */
export function ResourceForm({ values, isRow = false, onChange, onSubmit }) {
  const { t, formatError } = useTranslation();
  const { errors, isSaving, saveError, submitForm } = useFormSubmission(
    validateFormValues(values, t),
    () => onSubmit(parseFormValues(values)),
  );
  const isEquipment = values.type === 'equipment';

  /** Shown above Save, because on a small phone the field at fault may have scrolled away. */
  function describeFailure() {
    if (hasErrors(errors)) return t('errors.validation_failed');
    if (saveError?.code === 'has_active_bookings') {
      return t('admin.resource.typeInUse', { count: saveError.details.bookingCount });
    }
    return saveError && formatError(saveError);
  }
  const failure = describeFailure();

  return (
    <>
      {!isRow && (
        <SegmentedControl
          options={createTypeOptions(t)}
          value={values.type}
          onChange={(type) => onChange({ type })}
        />
      )}
      <View style={styles.row}>
        <TextField
          label={isRow ? t('admin.row.firstName') : t('admin.name')}
          value={values.name}
          error={errors.name}
          selectTextOnFocus
          onChangeText={(name) => onChange({ name })}
          style={styles.name}
        />
        {!isEquipment && !isRow && (
          <TextField
            label={t('admin.resource.capacity')}
            value={values.capacityText}
            error={errors.capacityText}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(capacityText) => onChange({ capacityText })}
            style={styles.capacity}
          />
        )}
      </View>
      {isEquipment && (
        <EquipmentTypeField
          value={values.equipmentType}
          error={errors.equipmentType}
          onChange={(equipmentType) =>
            onChange({ equipmentType, name: renameEquipment(values, equipmentType, t) })
          }
        />
      )}
      <AttributeField values={values} error={errors.attributes} onChange={onChange} />
      <SwitchRow
        icon={CalendarCheck}
        title={t('admin.resource.bookable')}
        subtitle={t('admin.resource.bookableHint')}
        value={values.bookable}
        onValueChange={(bookable) => onChange({ bookable })}
      />
      {failure && <Notice tone="danger" message={failure} />}
      <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.card },
  name: { flex: 2 },
  capacity: { flex: 1 },
});
