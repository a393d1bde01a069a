import Check from 'lucide-react-native/icons/check';
import { colors } from '../styles/colors';
import { surfaces } from '../styles/surfaces';
import { RowCard } from './RowCard';
import { Sheet } from './Sheet';

/** One choice of a radio group, as a `RowCard`. */
export function OptionRow({ isSelected, ...props }) {
  return (
    <RowCard
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={isSelected && <Check size={20} color={colors.textAccent} />}
      style={isSelected && surfaces.selected}
      {...props}
    />
  );
}

/** A sheet with one choice among `options`, each `{value, label, description?, icon?}`. */
export function OptionSheet({ options, value, onChange, onClose, ...props }) {
  function selectValue(newValue) {
    onClose();
    onChange(newValue);
  }

  return (
    <Sheet onClose={onClose} {...props}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
