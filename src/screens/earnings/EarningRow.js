import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

const STATUS_TILES = {
  pending: { icon: Hourglass, tone: 'warning' },
  available: { icon: Check, tone: 'success' },
  withdrawn: { icon: ArrowUpRight, tone: 'primary' },
  reversed: { icon: Undo2, tone: 'danger' },
};

/** `isOverdue` means that the hold has ended and the entry has not been credited yet. */
export const EarningRow = memo(function EarningRow({ earning, isOverdue }) {
  const { t } = useTranslation('earnings');
  const { formatBalance, formatDate, formatPercent } = useFormat();
  const navigation = useNavigation();

  const { taskId, status, amount, taskValue, shareRate } = earning;
  const isReversed = status === 'reversed';
  const statusText = t(`statuses.${isOverdue ? 'overdue' : status}`, {
    time: formatDate(earning.availableAt, 'weekdayTime'),
    date: formatDate(earning.reversedAt ?? earning.availableAt),
  });

  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('TaskDetail', { taskId })}>
      <IconTile {...STATUS_TILES[status]} />
      <Column isFlexible>
        <Row align="flex-start">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {earning.taskTitle}
          </Text>
          <Text
            variant="amount"
            color={isReversed ? 'secondary' : 'text'}
            style={isReversed && styles.reversed}
          >
            {formatBalance(amount, { hasPlusSign: !isReversed })}
          </Text>
        </Row>
        <Text variant="caption" color="secondary">
          {`${earning.memberName} · ${formatBalance(taskValue)}\u00a0×\u00a0${formatPercent(shareRate, 4)}`}
        </Text>
        <Text variant="caption" color={STATUS_TILES[status].tone}>
          {statusText}
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  reversed: { textDecorationLine: 'line-through' },
});
