import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { DeletionChecklist } from './DeletionChecklist';

/** `holdings` has blockers if money has arrived since the request; erasure then waits for it. */
export function ScheduledDeletion({ holdings }) {
  const { t } = useTranslation('settings');
  const { erasureAt } = useAccount().manager;
  const { formatDate } = useFormat();

  return (
    <>
      <Card>
        <IconTile icon={CalendarClock} tone="danger" size={48} />
        <Column accessible gap="xs">
          <Text variant="captionStrong" color="secondary">
            {t('deletion.scheduledFor')}
          </Text>
          <Text variant="title">{formatDate(erasureAt, 'longDate')}</Text>
        </Column>
        <Text color="secondary">{t('deletion.scheduledBody')}</Text>
      </Card>
      {holdings?.blockers.length > 0 && (
        <>
          <SectionLabel>{t('deletion.postponed')}</SectionLabel>
          <DeletionChecklist {...holdings} />
        </>
      )}
    </>
  );
}
