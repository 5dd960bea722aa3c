import Archive from 'lucide-react-native/icons/archive';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRequestList } from '../../hooks/useRequests';
import { RequestCard } from './RequestCard';

const LIST_NAMES = ['pending', 'decided'];

export function RequestsScreen({ navigation }) {
  const { t } = useTranslation('requests');
  const [listName, setListName] = useState('pending');
  const query = useRequestList(listName);
  const isPendingList = listName === 'pending';

  const createCodeAction = {
    label: t('empty.pending.action'),
    onPress: () => navigation.navigate('Codes', { isCreating: true }),
  };

  return (
    <Screen
      isRoot
      isList
      title={t('tabs.Requests')}
      query={query}
      action={
        <Button
          isCompact
          variant="tinted"
          icon={Ticket}
          label={t('codes')}
          onPress={() => navigation.navigate('Codes')}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('tabs.Requests')}
          options={LIST_NAMES.map((value) => ({ value, label: t(`lists.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      }
    >
      <QueryList
        key={listName}
        query={query}
        emptyState={
          <EmptyState
            icon={isPendingList ? UserCheck : Archive}
            title={t(`empty.${listName}.title`)}
            body={t(`empty.${listName}.body`)}
            action={isPendingList && createCodeAction}
          />
        }
        renderItem={(request) => <RequestCard request={request} />}
      />
    </Screen>
  );
}
