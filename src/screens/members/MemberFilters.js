import { ROLES } from '@vouchline/domain/fields';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

/** `onOpenPicker` receives `status` or `sort`. */
export function MemberFilters({ role, status, sortOrder, matchCount, onChangeRole, onOpenPicker }) {
  const { t } = useTranslation('members');
  const { formatNumber } = useFormat();

  return (
    <View style={styles.filters}>
      <ChipRow>
        {[null, ...ROLES].map((value) => (
          <Chip
            key={String(value)}
            label={t(`filters.roles.${value ?? 'all'}`)}
            isSelected={value === role}
            onPress={() => onChangeRole(value)}
          />
        ))}
        <Chip
          label={t(`status.${status ?? 'all'}`)}
          isSelected={status !== null}
          trailingIcon={ChevronDown}
          onPress={() => onOpenPicker('status')}
        />
      </ChipRow>
      <Row isWrapping justify="space-between">
        <Text variant="caption" color="secondary" aria-live="polite">
          {t('memberCount', { count: matchCount, number: formatNumber(matchCount) })}
        </Text>
        <Touchable onPress={() => onOpenPicker('sort')} style={styles.sortButton}>
          <Text variant="captionStrong" color="secondary">
            {t(`sort.${sortOrder}`)}
          </Text>
          <Icon icon={ChevronDown} size={16} color="secondary" />
        </Touchable>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The sort button's touch target already separates the filters from the list.
  filters: { marginBottom: -SPACING.md },
  sortButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
