import { formatCode, getCodeStatus } from '@vouchline/domain/codes';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { CodeActions } from './CodeActions';

const STATUS_TONES = {
  active: 'success',
  exhausted: 'neutral',
  expired: 'neutral',
  revoked: 'danger',
};

export const CodeCard = memo(function CodeCard({ code, onShowQrCode, onRevoke }) {
  const { t } = useTranslation('codes');
  const { formatDate, formatTimeLeft } = useFormat();
  const now = useNow();
  const status = getCodeStatus(code, now);
  const isActive = status === 'active';

  function getDateText() {
    if (isActive) return t('expiresIn', { duration: formatTimeLeft(code.expiresAt, now) });
    if (status === 'expired') return t('expiredOn', { date: formatDate(code.expiresAt) });
    return t('createdOn', { date: formatDate(code.createdAt) });
  }

  return (
    <Card>
      <Column gap="sm">
        <Row isWrapping justify="space-between">
          <Text variant="code" color={isActive ? 'text' : 'secondary'}>
            {formatCode(code.code)}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        </Row>
        <ProgressBar value={code.uses} max={code.maxUses} />
        <Row isWrapping justify="space-between">
          <Text variant="caption" color="secondary">
            {t('uses', { role: t(`roles.${code.role}`), uses: code.uses, maxUses: code.maxUses })}
          </Text>
          <Text variant="caption" color="secondary">
            {getDateText()}
          </Text>
        </Row>
      </Column>
      {isActive && <CodeActions code={code} onShowQrCode={onShowQrCode} onRevoke={onRevoke} />}
    </Card>
  );
});
