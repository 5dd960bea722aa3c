import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { HeroAmount } from '../../components/HeroAmount';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

export function BalanceCard({ wallet }) {
  const { t } = useTranslation('wallet');
  const { formatBalance } = useFormat();
  const navigation = useNavigation();

  return (
    <HeroCard>
      <Text variant="caption" color="onHeroSecondary">
        {t('balance.available')}
      </Text>
      <HeroAmount color="onHero">{formatBalance(wallet.availableBalance)}</HeroAmount>
      <Row isWrapping justify="space-between" style={styles.footer}>
        <Column accessible>
          <Text variant="caption" color="onHeroSecondary">
            {t('balance.pending')}
          </Text>
          <Text variant="amount" color="onHero">
            {formatBalance(wallet.pendingBalance)}
          </Text>
        </Column>
        <Button
          isCompact
          variant="hero"
          icon={ArrowUpRight}
          label={t('withdraw.title')}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: SPACING.md } });
