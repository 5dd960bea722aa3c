import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useCodeList } from '../../hooks/useCodes';
import { CodeCard } from './CodeCard';
import { NewCodeSheet } from './NewCodeSheet';
import { QrCodeSheet } from './QrCodeSheet';
import { RevokeCodeSheet } from './RevokeCodeSheet';

export function CodesScreen({ route }) {
  const { t } = useTranslation('codes');
  const query = useCodeList();
  const [isCreating, setIsCreating] = useState(Boolean(route.params?.isCreating));
  const [displayedCode, setDisplayedCode] = useState(null);
  const [codeToRevoke, setCodeToRevoke] = useState(null);
  const openNewCodeSheet = () => setIsCreating(true);

  return (
    <Screen
      isList
      title={t('title')}
      query={query}
      action={<Button isCompact icon={Plus} label={t('newCode')} onPress={openNewCodeSheet} />}
    >
      <QueryList
        query={query}
        emptyState={
          <EmptyState
            icon={Ticket}
            title={t('empty.title')}
            body={t('empty.body')}
            action={{ label: t('empty.action'), onPress: openNewCodeSheet }}
          />
        }
        renderItem={(code) => (
          <CodeCard code={code} onShowQrCode={setDisplayedCode} onRevoke={setCodeToRevoke} />
        )}
      />
      {isCreating && <NewCodeSheet onClose={() => setIsCreating(false)} />}
      {displayedCode && <QrCodeSheet code={displayedCode} onClose={() => setDisplayedCode(null)} />}
      {codeToRevoke && (
        <RevokeCodeSheet code={codeToRevoke} onClose={() => setCodeToRevoke(null)} />
      )}
    </Screen>
  );
}
