import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's native picker receives. */
function openPicker(options) {
  if (Platform.OS === 'android') {
    datePicker.openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<datePicker.Calendar {...options} />);
  return DateTimePicker.mock.lastCall[0];
}

test('keeps the calendar date in both directions in a zone west of UTC', () => {
  const onChange = jest.fn();
  const { value, onValueChange } = openPicker({
    date: '2026-03-01',
    maxDate: '2026-06-30',
    onChange,
  });

  onValueChange({}, new Date(2026, 5, 30, 23, 30));

  expect(value).toEqual(new Date(2026, 2, 1));
  expect(onChange).toHaveBeenCalledWith('2026-06-30');
});
