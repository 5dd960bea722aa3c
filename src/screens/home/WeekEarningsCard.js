import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CompactBarChart } from '../../components/BarChart';
import { HeroAmount } from '../../components/HeroAmount';
import { HeroCard } from '../../components/HeroCard';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useRecentClusterDays } from '../../hooks/usePeriodTotals';
import { useToday } from '../../hooks/useToday';
import { summarizeWeek } from './weekSummary';

// On a narrower screen the chart does not fit beside the amount, and follows the caption.
const MIN_INLINE_CHART_WIDTH = 360;
const TREND_BY_SIGN = { 1: 'up', 0: 'level', '-1': 'down' };

function formatCaption(t, format, week) {
  if (week?.comparison) {
    const { percent, firstDate, lastDate } = week.comparison;
    const dates = [...new Set([firstDate, lastDate])];
    return t(`earnings.${TREND_BY_SIGN[Math.sign(percent)]}`, {
      percent: format.formatPercent(Math.abs(percent) / 100),
      days: dates.map(format.formatWeekday).join('–'),
    });
  }
  if (week?.lastWeekAmount > 0) {
    return t('earnings.lastWeek', { amount: format.formatBalance(week.lastWeekAmount) });
  }
  return t('earnings.hint');
}

export function WeekEarningsCard() {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const dayTotals = useRecentClusterDays().data;
  const week = dayTotals && summarizeWeek(dayTotals, today);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_INLINE_CHART_WIDTH;
  const chart = week && (
    <CompactBarChart
      bars={week.bars}
      selectedKey={today}
      color="onHero"
      selectedColor="heroAccent"
    />
  );

  return (
    <Touchable onPress={() => navigation.navigate('Earnings')}>
      <HeroCard style={styles.card}>
        {/* The chart wraps to its own line, so that a long amount is never truncated. */}
        <Row isWrapping gap="xs" align="flex-end" justify="space-between">
          <Column style={styles.amount}>
            <Text variant="caption" color="onHeroSecondary">
              {t('earnings.title')}
            </Text>
            <HeroAmount color="onHero">{format.formatBalance(week?.amount)}</HeroAmount>
          </Column>
          {!isNarrow && chart}
        </Row>
        <Text variant="caption" color="onHeroSecondary">
          {formatCaption(t, format, week)}
        </Text>
        {isNarrow && chart}
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs }, amount: { maxWidth: '100%' } });
