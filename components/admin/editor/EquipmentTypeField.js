import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../hooks/useTranslation';
import { KNOWN_EQUIPMENT_TYPES, formatEquipmentType } from '../../../utils/resourceLabels';
import { Chip, ChipRow } from '../../Chip';
import { getEquipmentIcon } from '../../resourceIcons';
import { SectionHeader } from '../../SectionHeader';
import { TextField } from '../../TextField';

/** Chooses a known equipment type, or takes any other as text. `value` can be null. */
export function EquipmentTypeField({ value, error, onChange }) {
  const { t } = useTranslation();
  const [isCustom, setIsCustom] = useState(
    value !== null && !KNOWN_EQUIPMENT_TYPES.includes(value),
  );

  function selectType(equipmentType) {
    setIsCustom(equipmentType === '');
    onChange(equipmentType);
  }

  return (
    <>
      <View role="radiogroup">
        <SectionHeader title={t('admin.resource.equipmentType')} />
        <ChipRow>
          {KNOWN_EQUIPMENT_TYPES.map((equipmentType) => (
            <Chip
              key={equipmentType}
              role="radio"
              label={formatEquipmentType(equipmentType, t)}
              icon={getEquipmentIcon(equipmentType)}
              isSelected={!isCustom && equipmentType === value}
              onPress={() => selectType(equipmentType)}
            />
          ))}
          <Chip
            role="radio"
            label={t('admin.resource.custom')}
            icon={getEquipmentIcon(null)}
            isSelected={isCustom}
            onPress={() => isCustom || selectType('')}
          />
        </ChipRow>
      </View>
      {isCustom && (
        <TextField
          label={t('admin.resource.otherEquipmentType')}
          value={value}
          placeholder={t('admin.resource.otherEquipmentTypePlaceholder')}
          error={error}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
