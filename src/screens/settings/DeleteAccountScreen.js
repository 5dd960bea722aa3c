import { ERASURE_DELAY_DAYS } from '@vouchline/domain/deletion';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useDeletionBlockers } from '../../hooks/useDeletion';
import { CancelDeletionButton, RequestDeletionButton } from './DeletionButtons';
import { DeletionChecklist } from './DeletionChecklist';
import { RequestDeletionSheet } from './RequestDeletionSheet';
import { ScheduledDeletion } from './ScheduledDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const { manager } = useAccount();
  const query = useDeletionBlockers();
  const [isConfirming, setIsConfirming] = useState(false);
  const isScheduled = manager.status === 'deletion_requested';
  const footer = isScheduled ? (
    <CancelDeletionButton />
  ) : (
    query.data && (
      <RequestDeletionButton blockers={query.data.blockers} onPress={() => setIsConfirming(true)} />
    )
  );

  return (
    <Screen title={t('deletion.title')} query={query} footer={footer}>
      {isScheduled ? (
        <ScheduledDeletion holdings={query.data} />
      ) : (
        <>
          <Text color="secondary">{t('deletion.intro', { days: ERASURE_DELAY_DAYS })}</Text>
          <SectionLabel>{t('deletion.checklist')}</SectionLabel>
          <QueryState query={query} skeleton={<SkeletonRows />}>
            {(holdings) => <DeletionChecklist {...holdings} />}
          </QueryState>
        </>
      )}

      <SectionLabel>{t('deletion.effects')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Eraser}
          tone="danger"
          title={t('deletion.erasedTitle')}
          subtitle={t('deletion.erasedBody')}
        />
        <ListRow icon={Archive} title={t('deletion.keptTitle')} subtitle={t('deletion.keptBody')} />
      </RowGroup>
      {isConfirming && <RequestDeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
