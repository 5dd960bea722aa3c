import { getCapacity, getMemberLimit, getRemainingMemberCount } from '@vouchline/domain/capacity';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { HeroAmount } from '../../components/HeroAmount';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

/** The capacity after paying `amount`, which may be undefined. `children` are further rows. */
export function CapacityPreview({ amount, children }) {
  const { t } = useTranslation('bond');
  const { bond, config } = useAccount();
  const { formatBalance, formatMoney, formatNumber } = useFormat();

  const isFirstPayment = bond.amount === 0;
  const formatFigure = isFirstPayment ? formatMoney : formatBalance;
  const nextBond = amount && { ...bond, amount: bond.amount + amount };
  const memberCount = nextBond && getRemainingMemberCount(nextBond, config);
  const caption =
    nextBond && !isFirstPayment
      ? t('preview.increase', { amount: formatMoney(getCapacity(nextBond) - getCapacity(bond)) })
      : t('preview.multiple', { multiple: formatNumber(bond.capacityPerUnit / 100) });

  return (
    <>
      <HeroCard accessible>
        <Text variant="caption" color="onHeroSecondary">
          {t('preview.capacity')}
        </Text>
        <HeroAmount color="onHero">{formatFigure(nextBond && getCapacity(nextBond))}</HeroAmount>
        <Text variant="caption" color="onHeroSecondary">
          {caption}
        </Text>
      </HeroCard>
      <RowGroup>
        {nextBond && (
          <ListRow
            icon={Users}
            title={t(bond.usedCapacity > 0 ? 'preview.moreMembers' : 'preview.members', {
              count: memberCount,
            })}
            subtitle={
              memberCount > 0 &&
              t('preview.limit', {
                amount: formatFigure(getMemberLimit(nextBond, config)),
              })
            }
          />
        )}
        {children}
      </RowGroup>
    </>
  );
}
