import { applyRate } from '@vouchline/domain/money';
import { isTaskLive } from '@vouchline/domain/tasks';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

const RATE_FRACTION_DIGITS = 2;

/** Returns the earning, a forecast for a live task, or only a status while no amount is known. */
function getShare(task, earning, { shareRate }) {
  if (earning) return earning;
  if (isTaskLive(task)) {
    return { status: 'expected', shareRate, amount: applyRate(task.value, shareRate) };
  }
  return task.verifiedAt ? { status: 'unknown' } : { status: 'none' };
}

export function TaskAmounts({ task, earning }) {
  const { t } = useTranslation('live');
  const { formatBalance, formatDate, formatMoney, formatNumber, formatPercent } = useFormat();
  const { status, amount, shareRate, availableAt } = getShare(task, earning, useAccount().config);
  const hasAmount = amount !== undefined;
  const rate = formatPercent(shareRate, RATE_FRACTION_DIGITS);
  const time = availableAt && formatDate(availableAt, 'dateTime');

  return (
    <RowGroup dividerInset="text">
      <DetailRow label={t('detail.value')} value={formatMoney(task.value)} />
      <DetailRow
        label={hasAmount ? t('share.labelWithRate', { rate }) : t('share.label')}
        value={status === 'none' ? t('share.none') : formatBalance(amount)}
      />
      {hasAmount && (
        <DetailRow
          label={t('share.state')}
          value={t(`share.${status}`, { time })}
          color={status === 'reversed' ? 'danger' : 'text'}
        />
      )}
      {Boolean(task.rating) && (
        <DetailRow
          label={t('detail.rating')}
          value={t('detail.ratingValue', { rating: formatNumber(task.rating) })}
        />
      )}
    </RowGroup>
  );
}
