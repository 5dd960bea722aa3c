import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { searchCountries } from './countries';

function CountryRow({ country, isSelected, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={`${country.name}, ${country.callingCode}`}
      title={country.name}
      leading={
        <IconTile>
          <Text variant="captionStrong" color="primary" allowFontScaling={false}>
            {country.code}
          </Text>
        </IconTile>
      }
      trailing={
        <Row>
          {isSelected && <Icon icon={Check} color="primary" />}
          <Text variant="amount" color="secondary">
            {country.callingCode}
          </Text>
        </Row>
      }
      onPress={onPress}
    />
  );
}

export function CountrySheet({ selectedCode, onChange, onClose }) {
  const { t, i18n } = useTranslation('signIn');
  const [query, setQuery] = useState('');

  function selectCountry(code) {
    onChange(code);
    onClose();
  }

  return (
    <Sheet isList title={t('country.title')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t('country.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        // Each query starts at the top of its results.
        key={query}
        data={searchCountries({ query, language: i18n.language, selectedCode })}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <CountryRow
            country={item}
            isSelected={item.code === selectedCode}
            onPress={() => selectCountry(item.code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('country.noMatchTitle')}
            body={t('country.noMatchBody')}
            action={{ label: t('country.showAll'), variant: 'tinted', onPress: () => setQuery('') }}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
});
