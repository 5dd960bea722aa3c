import { ROLES } from '@vouchline/domain/fields';
import { findAttentionCause } from '@vouchline/domain/members';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OptionSheet } from '../../components/OptionSheet';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMemberList } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import { MemberFilters } from './MemberFilters';
import { MemberRow } from './MemberRow';
import { buildMemberIndex, searchMembers, SORT_ORDERS, STATUS_FILTERS } from './memberSearch';

// Anchoring would follow the first visible row to its new index after a sort or a search.
const NO_SCROLL_ANCHORING = { disabled: true };

/** The filters are the route params `role` and `status`, so that Home can open a filtered list. */
export function MembersScreen({ navigation, route }) {
  const { t } = useTranslation('members');
  const now = useNow();
  const listRef = useRef(null);
  const [text, setText] = useState('');
  const [sortOrder, setSortOrder] = useState('reliability');
  const [openPicker, setOpenPicker] = useState(null);
  const role = ROLES.find((value) => value === route.params?.role) ?? null;
  const setRole = (value) => navigation.setParams({ role: value ?? undefined });
  const status = STATUS_FILTERS.find((value) => value === route.params?.status) ?? null;
  const setStatus = (value) => navigation.setParams({ status: value ?? undefined });
  const query = useMemberList({ includesAllRemoved: status === 'removed' || text !== '' });

  const memberIndex = useMemo(
    () => buildMemberIndex(query.data ?? [], sortOrder),
    [query.data, sortOrder],
  );
  const matches = useMemo(
    () => searchMembers(memberIndex, { text, role, status, now }),
    [memberIndex, text, role, status, now],
  );
  const hasMembers = memberIndex.length > 0;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, role, status, sortOrder]);

  function clearFilters() {
    setText('');
    setStatus(null);
    setRole(null);
  }

  const openNewCode = () => navigation.navigate('Codes', { isCreating: true });
  const emptyStateName = hasMembers ? 'noMatch' : 'empty';

  return (
    <Screen
      isRoot
      isList
      title={t('tabs.Members')}
      query={query}
      action={<Button isCompact icon={UserPlus} label={t('invite')} onPress={openNewCode} />}
      toolbar={
        hasMembers && <SearchField label={t('search.label')} value={text} onChangeText={setText} />
      }
    >
      <QueryList
        isGrouped
        ref={listRef}
        query={query}
        items={matches}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        header={
          hasMembers && (
            <MemberFilters
              role={role}
              status={status}
              sortOrder={sortOrder}
              matchCount={matches.length}
              onChangeRole={setRole}
              onOpenPicker={setOpenPicker}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={hasMembers ? SearchX : Users}
            title={t(`${emptyStateName}.title`)}
            body={t(`${emptyStateName}.body`)}
            action={{
              label: t(`${emptyStateName}.action`),
              onPress: hasMembers ? clearFilters : openNewCode,
            }}
          />
        }
        renderItem={(member) => (
          <MemberRow
            member={member}
            sortOrder={sortOrder}
            attentionCause={status === 'attention' ? findAttentionCause(member, now) : null}
          />
        )}
      />
      {openPicker === 'status' && (
        <OptionSheet
          title={t('filters.statusTitle')}
          options={[null, ...STATUS_FILTERS].map((value) => ({
            value,
            label: t(`status.${value ?? 'all'}`),
          }))}
          value={status}
          onChange={setStatus}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'sort' && (
        <OptionSheet
          title={t('filters.sortTitle')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sortOrder}
          onChange={setSortOrder}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Screen>
  );
}
