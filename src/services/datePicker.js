import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

/** The native picker uses the device's time zone, and so do both conversions. */
function toPickerProps({ date, maxDate, onChange }) {
  return {
    mode: 'date',
    value: parseISO(date),
    maximumDate: parseISO(maxDate),
    onValueChange: (event, time) => onChange(lightFormat(time, 'yyyy-MM-dd')),
  };
}

function openDialog(options) {
  DateTimePickerAndroid.open(toPickerProps(options));
}

function Calendar({ label, language, isDark, accentColor, ...options }) {
  return (
    <DateTimePicker
      {...toPickerProps(options)}
      display="inline"
      aria-label={label}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
    />
  );
}

/**
 * Android has `openDialog`, and iOS has an inline `Calendar`. Both take `date`, `maxDate` and
 * `onChange`, with dates as `YYYY-MM-DD`.
 */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { Calendar };
