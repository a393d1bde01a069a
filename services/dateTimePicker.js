import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { colors } from '../styles/colors';
import { MINUTE, STEP } from '../utils/time';

/** `mode` is `date` or `time`; `value`, `minimum` and `maximum` are instants. */
function createPickerProps({ mode, value, minimum, maximum, timezone, onChange }) {
  return {
    mode,
    value: new Date(value),
    minimumDate: minimum && new Date(minimum),
    maximumDate: maximum && new Date(maximum),
    timeZoneName: timezone,
    minuteInterval: STEP / MINUTE,
    onValueChange: (event, date) => onChange(date.getTime()),
  };
}

function openDialog(options) {
  DateTimePickerAndroid.open({ ...createPickerProps(options), is24Hour: true });
}

function InlinePicker({ language, ...options }) {
  return (
    <NativePicker
      {...createPickerProps(options)}
      display={options.mode === 'date' ? 'inline' : 'spinner'}
      // The British locale has the 24-hour clock that the rest of the app shows.
      locale={language === 'en' ? 'en-GB' : language}
      themeVariant="dark"
      accentColor={colors.textAccent}
    />
  );
}

/** Android's picker is a dialog of its own. iOS draws an inline one, in a sheet of the app. */
export const dateTimePicker = Platform.OS === 'android' ? { openDialog } : { InlinePicker };
