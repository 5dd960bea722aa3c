import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { getFirstName } from '../../utils/names';

export function MemberMoney({ member }) {
  const { t } = useTranslation('members');
  const { formatBalance, formatMoney } = useFormat();
  const { operatingLimit, liveValue, liveTaskCount, isOverLimit } = member;

  return (
    <RowGroup dividerInset="text">
      <Column>
        <DetailRow label={t('money.limit')} value={formatMoney(operatingLimit)} />
        <Column gap="sm" style={styles.usage}>
          <ProgressBar
            value={liveValue}
            max={operatingLimit}
            color={isOverLimit ? 'danger' : 'chart'}
          />
          <Text variant="caption" color={isOverLimit ? 'danger' : 'secondary'}>
            {liveTaskCount > 0
              ? t('money.usage', { count: liveTaskCount, amount: formatMoney(liveValue) })
              : t('money.noUsage')}
          </Text>
        </Column>
      </Column>
      <DetailRow label={t('money.verifiedValue')} value={formatMoney(member.verifiedValue)} />
      <DetailRow
        label={t('money.share', { name: getFirstName(member.name) })}
        value={formatBalance(member.earnedAmount)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  usage: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
