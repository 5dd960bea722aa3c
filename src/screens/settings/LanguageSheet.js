import { LANGUAGES } from '@vouchline/domain/languages';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { getDeviceLanguage } from '../../services/locale';
import { usePreferenceStore } from '../../stores/preferenceStore';

/** Each language is named in itself, so that its readers find it whatever the app's language. */
export const LANGUAGE_NAMES = { en: 'English', fr: 'Français', sw: 'Kiswahili' };

export function LanguageSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const options = [
    { value: null, label: t('sameAsPhone'), description: LANGUAGE_NAMES[getDeviceLanguage()] },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <OptionSheet
      title={t('language.title')}
      options={options}
      value={usePreferenceStore((state) => state.language)}
      onChange={(language) => usePreferenceStore.setState({ language })}
      onClose={onClose}
    />
  );
}
