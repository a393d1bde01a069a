import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { Sheet } from '../Sheet';
import { Stepper } from '../Stepper';

/**
 * Shows `value` and opens a sheet with `question`, `presets` and a stepper.
 * `limits` is `{min, max, step}`.
 */
export function NumberChip({
  title,
  question,
  icon,
  value,
  presets,
  limits,
  formatValue,
  onChange,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const label = formatValue(value);

  function selectPreset(preset) {
    closeSheet();
    onChange(preset);
  }

  return (
    <>
      <Chip
        icon={icon}
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={question} onClose={closeSheet}>
        <ChipRow>
          {presets.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatValue(preset)}
              isSelected={preset === value}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </ChipRow>
        <Card>
          <Stepper label={title} value={value} valueLabel={label} {...limits} onChange={onChange} />
        </Card>
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
