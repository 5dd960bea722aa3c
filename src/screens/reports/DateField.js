import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useColors, useIsDark } from '../../hooks/useTheme';

function CalendarSheet({ onClose, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { Calendar } = useServices().datePicker;
  const colors = useColors();
  const isDark = useIsDark();

  return (
    <Sheet title={pickerProps.label} onClose={onClose}>
      <Column align="center">
        <Calendar
          {...pickerProps}
          language={i18n.language}
          isDark={isDark}
          accentColor={colors.primary}
        />
      </Column>
      <Button label={t('actions.done')} onPress={onClose} />
    </Sheet>
  );
}

/** Picks a `YYYY-MM-DD` date up to `maxDate` with the system's picker. Place two in a Row. */
export function DateField({ label, date, maxDate, isInvalid, onChange }) {
  const { datePicker } = useServices();
  const { formatCalendarDate } = useFormat();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pickerProps = { date, maxDate, onChange };
  const borderColor = isInvalid ? colors.danger : colors.fieldBorder;

  function openPicker() {
    if (datePicker.openDialog) datePicker.openDialog(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${formatCalendarDate(date)}`}
        onPress={openPicker}
        style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
      >
        <Column isFlexible>
          <Text variant="small" color="secondary">
            {label}
          </Text>
          <Text variant="bodyStrong">{formatCalendarDate(date, 'mediumDate')}</Text>
        </Column>
        <Icon icon={CalendarDays} size={18} color="secondary" />
      </Touchable>
      {isSheetOpen && (
        <CalendarSheet {...pickerProps} label={label} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexBasis: 150,
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
});
