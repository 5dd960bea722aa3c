import { SIGN_IN_CODE } from '@vouchline/domain/signIn';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../constants/theme';
import { getCountry } from './countries';
import { CountrySheet } from './CountrySheet';

export function PhoneField({ control, countryCode, onCountryChange, ...props }) {
  const { t, i18n } = useTranslation('signIn');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = useWatch({ control, name: 'phone' });
  // A number that starts with "+" names its own country.
  const typedCountryCode = parsePhoneNumberFromString(text)?.country;
  const { code, name, callingCode } = getCountry(typedCountryCode ?? countryCode, i18n.language);

  const countryButton = (
    <Touchable
      aria-label={t('country.change', { name, callingCode })}
      onPress={() => setIsPickerOpen(true)}
      style={styles.countryButton}
    >
      <Text variant="button" maxFontSizeMultiplier={1.3}>
        {`${code} ${callingCode}`}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );

  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        namespace="signIn"
        label={t('phone.label')}
        hint={t('phone.hint', SIGN_IN_CODE)}
        leading={countryButton}
        inputMode="tel"
        autoComplete="tel"
        {...props}
      />
      {isPickerOpen && (
        <CountrySheet
          selectedCode={code}
          onChange={onCountryChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  countryButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
