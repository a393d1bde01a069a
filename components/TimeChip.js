import Clock from 'lucide-react-native/icons/clock';
import { useOfficeTime } from '../hooks/useClock';
import { floorToStep } from '../utils/time';
import { Chip } from './Chip';
import { useDateTimePicker } from './useDateTimePicker';

/** Shows the instant `value` and picks another step of that day. `title` names it: "Start time". */
export function TimeChip({ title, value, label, icon = Clock, onChange, ...props }) {
  const { formatTime } = useOfficeTime();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const text = label ?? formatTime(value);

  function pickTime() {
    openPicker({ title, mode: 'time', value, onChange: (time) => onChange(floorToStep(time)) });
  }

  return (
    <>
      <Chip
        icon={icon}
        label={text}
        aria-label={`${title}: ${text}`}
        onPress={pickTime}
        {...props}
      />
      {pickerSheet}
    </>
  );
}
