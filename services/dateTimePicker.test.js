import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = Date.parse('2027-01-11T08:00:00Z');

/** Opens the picker of the current platform and returns the props that the library received. */
function openPicker(onChange) {
  const options = { mode: 'time', value: VALUE, timezone: 'Europe/Berlin', onChange };
  const { openDialog, InlinePicker } = dateTimePicker;
  if (openDialog) {
    openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<InlinePicker {...options} language="en" />);
  return NativePicker.mock.lastCall[0];
}

test("shows the value in the organisation's timezone, in steps of 15 minutes", () => {
  expect(openPicker()).toMatchObject({
    value: new Date(VALUE),
    timeZoneName: 'Europe/Berlin',
    minuteInterval: 15,
  });
});

test('reports the chosen time as an instant', () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date(VALUE));
  expect(onChange).toHaveBeenCalledWith(VALUE);
});
