import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from '../../../hooks/useTranslation';
import { formatFloorSize } from '../../../utils/admin/floorSize';
import { LEVEL_RANGE } from '../../../utils/admin/validation';
import { Card } from '../../Card';
import { Stepper } from '../../Stepper';
import { TextField } from '../../TextField';

export function FloorNameFields({ values, errors, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('admin.floor.name')}
        value={values.name}
        error={errors.name}
        selectTextOnFocus
        onChangeText={(name) => onChange({ name })}
      />
      <Card>
        <Stepper
          label={t('admin.floor.level')}
          value={values.level}
          {...LEVEL_RANGE}
          onChange={(level) => onChange({ level })}
        />
      </Card>
    </>
  );
}

/** `size` is the floor's size at the typed width, or null while that is invalid. */
export function WidthField({ values, errors, size, onChange, ...inputProps }) {
  const { t, language } = useTranslation();
  const result = size && t('admin.scale.result', { size: formatFloorSize(size, language) });
  return (
    <TextField
      label={t('admin.scale.width')}
      icon={Ruler}
      value={values.widthText}
      placeholder={t('admin.scale.placeholder')}
      hint={result || t('admin.scale.hint')}
      error={errors.widthText}
      inputMode="decimal"
      onChangeText={(widthText) => onChange({ widthText })}
      {...inputProps}
    />
  );
}
