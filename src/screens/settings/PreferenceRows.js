import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { RowGroup } from '../../components/RowGroup';
import { useLanguage } from '../../hooks/useLanguage';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';

const APPEARANCE_LABEL_KEYS = {
  system: 'sameAsPhone',
  light: 'appearance.light',
  dark: 'appearance.dark',
};

export function PreferenceRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const language = useLanguage();
  const appearance = usePreferenceStore((state) => state.appearance);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Bell}
          title={t('rows.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Languages}
          title={t('language.title')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          title={t('appearance.title')}
          subtitle={t(APPEARANCE_LABEL_KEYS[appearance])}
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('appearance.title')}
          options={Object.entries(APPEARANCE_LABEL_KEYS).map(([value, key]) => ({
            value,
            label: t(key),
          }))}
          value={appearance}
          onChange={(value) => usePreferenceStore.setState({ appearance: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
