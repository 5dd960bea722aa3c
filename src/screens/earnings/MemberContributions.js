import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionLabel } from '../../components/SectionLabel';
import { SectionPlaceholder } from '../../components/SectionPlaceholder';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useMemberContributions } from '../../hooks/usePeriodTotals';

function ContributionRow({ total: { memberId, memberName, earnedAmount }, maxAmount }) {
  const { formatBalance } = useFormat();
  const navigation = useNavigation();
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('MemberDetail', { memberId })}>
      <Row gap="md">
        <Text numberOfLines={2} style={styles.name}>
          {memberName}
        </Text>
        <Text variant="amount">{formatBalance(earnedAmount)}</Text>
      </Row>
      <ProgressBar value={earnedAmount} max={maxAmount} />
    </Touchable>
  );
}

export function MemberContributions({ period, startDate }) {
  const { t } = useTranslation('earnings');
  const query = useMemberContributions({ period, startDate });
  const totals = query.data;
  if (totals?.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('members.title')}</SectionLabel>
      {totals ? (
        <Card gap="xs" style={styles.card}>
          {totals.map((total) => (
            <ContributionRow key={total.id} total={total} maxAmount={totals[0].earnedAmount} />
          ))}
          {(query.hasMore || query.isLoadingMore) && !query.isDisconnected && (
            <Button
              isCompact
              variant="plain"
              label={t('members.more')}
              isPending={query.isLoadingMore}
              onPress={query.loadMore}
            />
          )}
        </Card>
      ) : (
        <SectionPlaceholder query={query} height={150} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center', gap: 6 },
  name: { flex: 1 },
});
