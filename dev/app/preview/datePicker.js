function Calendar({ label, date, maxDate, isDark, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={date}
      max={maxDate}
      style={{ padding: 12, font: '16px system-ui', colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => target.value && target.validity.valid && onChange(target.value)}
    />
  );
}

export const datePicker = { Calendar };
