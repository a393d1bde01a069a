import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { Chip, ChipRow } from '../../Chip';
import { SectionHeader } from '../../SectionHeader';
import { TextField } from '../../TextField';

/** Chooses one of `buildings`, or names a new one when `values.buildingId` is null. */
export function BuildingFields({ buildings, values, errors, onChange }) {
  const { t } = useTranslation();
  const options = [...buildings, { id: null, name: t('admin.building.new'), icon: Plus }];
  return (
    <>
      {buildings.length > 0 && (
        <View role="radiogroup">
          <SectionHeader title={t('admin.building.label')} />
          <ChipRow>
            {options.map(({ id, name, icon }) => (
              <Chip
                key={String(id)}
                role="radio"
                label={name}
                icon={icon}
                isSelected={id === values.buildingId}
                onPress={() => onChange({ buildingId: id })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {values.buildingId === null && (
        <TextField
          label={t('admin.building.name')}
          value={values.buildingName}
          placeholder={t('admin.building.placeholder')}
          error={errors.buildingName}
          autoCapitalize="words"
          onChangeText={(buildingName) => onChange({ buildingName })}
        />
      )}
    </>
  );
}
