import { colors } from '../styles/colors';
import { typography } from '../styles/typography';
import { STEP, getInstant, getLocalDate, getLocalTime } from '../utils/time';

const INPUT_STYLE = {
  colorScheme: 'dark',
  padding: 16,
  margin: 12,
  border: `1px solid ${colors.border}`,
  borderRadius: 16,
  background: colors.control,
  color: colors.text,
  fontFamily: typography.title.fontFamily,
  fontSize: typography.title.fontSize,
};

/** The browser's date or time input in place of the phone's picker. */
function InlinePicker({ mode, value, minimum, maximum, timezone, onChange }) {
  const parts = { date: getLocalDate(value, timezone), time: getLocalTime(value, timezone) };

  function handleChange({ target }) {
    if (!target.value || !target.validity.valid) return;
    const { date, time } = { ...parts, [mode]: target.value };
    onChange(getInstant(date, time, timezone));
  }

  return (
    <input
      data-testid="date-time-picker"
      type={mode}
      defaultValue={parts[mode]}
      step={mode === 'time' ? STEP / 1000 : undefined}
      min={mode === 'date' ? getLocalDate(minimum, timezone) : '00:00'}
      max={mode === 'date' ? getLocalDate(maximum, timezone) : '23:45'}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

export const dateTimePicker = { InlinePicker };
