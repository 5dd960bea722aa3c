import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { REPORT_ICONS, STATUS_TONES } from './reportAppearance';
import { getReportStatus } from './reportStatus';

function ReportSummary({ report, status, now }) {
  const { t } = useTranslation('reports');
  const { formatNumber, formatTimeLeft } = useFormat();
  const { rowCount, expectedRowCount } = report;

  function getSummary() {
    const rows = formatNumber(rowCount);
    if (status === 'queued' && expectedRowCount > 0) {
      return t('summary.progress', { rows, expectedRows: formatNumber(expectedRowCount) });
    }
    if (status !== 'ready') return t(`summary.${status}`);

    const duration = formatTimeLeft(report.expiresAt, now);
    if (rowCount === 0) return t('summary.balancesOnly', { duration });
    return t('summary.ready', { count: rowCount, rows, duration });
  }

  return (
    <Text variant="caption" color="secondary" aria-live="polite">
      {getSummary()}
    </Text>
  );
}

/** While `isBusy`, no action can start; `isPending` marks this report's action as the running one. */
export function ReportCard({ report, isBusy, isPending, onShare, onRetry }) {
  const { t } = useTranslation('reports');
  const { formatCalendarDate } = useFormat();
  const isOnline = useIsOnline();
  const now = useNow();
  const status = getReportStatus(report, now);
  const dates = new Set([report.from, report.to]);
  const actionsByStatus = {
    ready: { icon: Share2, label: t('share'), onPress: onShare },
    failed: { icon: RotateCw, label: t('actions.retry'), onPress: onRetry },
    expired: { icon: RotateCw, label: t('createAgain'), onPress: onRetry },
  };
  const action = actionsByStatus[status];

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={REPORT_ICONS[report.type]} />
        <Column isFlexible>
          <Row isWrapping gap="xs" justify="space-between">
            <Text variant="bodyStrong">{t(`types.${report.type}.title`)}</Text>
            <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
          </Row>
          <Text variant="caption" color="secondary">
            {[...dates].map((date) => formatCalendarDate(date, 'mediumDate')).join(' – ')}
          </Text>
        </Column>
      </Row>
      {status === 'queued' && <ProgressBar value={report.rowCount} max={report.expectedRowCount} />}
      <ReportSummary report={report} status={status} now={now} />
      {action && (
        <Button
          {...action}
          isCompact
          variant="tinted"
          isPending={isPending}
          isDisabled={(!isOnline || isBusy) && !isPending}
        />
      )}
    </Card>
  );
}
