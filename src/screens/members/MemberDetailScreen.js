import { getTopUpForLimit } from '@vouchline/domain/capacity';
import { findStatusChangeViolation } from '@vouchline/domain/members';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useMember } from '../../hooks/useMembers';
import { MemberProfile } from './MemberProfile';
import { PersonHeaderSkeleton } from './PersonHeader';
import { StatusChangeSheet } from './StatusChangeSheet';
import { VouchActions } from './VouchActions';

const SKELETON = (
  <>
    <PersonHeaderSkeleton />
    {[44, 64, 168, 140].map((height) => (
      <SkeletonBlock key={height} height={height} />
    ))}
  </>
);

export function MemberDetailScreen({ route }) {
  const { t } = useTranslation('members');
  const account = useAccount();
  const query = useMember(route.params.memberId);
  const [offeredStatuses, setOfferedStatuses] = useState(null);
  const member = query.data;

  const statusButton = member?.status === 'active' && (
    <IconButton
      icon={Ellipsis}
      label={t('change.open')}
      onPress={() => setOfferedStatuses(['suspended', 'removed'])}
    />
  );
  const footer = member?.status === 'suspended' && (
    <VouchActions
      namespace="members"
      violation={findStatusChangeViolation({ ...account, member }, 'active')}
      topUpAmount={getTopUpForLimit(account.bond, member.operatingLimit)}
      rejectAction={{
        label: t('change.removed.open'),
        onPress: () => setOfferedStatuses(['removed']),
      }}
      vouchAction={{
        label: t('change.active.open'),
        onPress: () => setOfferedStatuses(['active']),
      }}
    />
  );

  return (
    <Screen
      isList={Boolean(member)}
      title={t('detailTitle')}
      query={query}
      action={statusButton}
      footer={footer}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {() => (
          <>
            <MemberProfile key={member.id} member={member} />
            {offeredStatuses && (
              <StatusChangeSheet
                member={member}
                statuses={offeredStatuses}
                onClose={() => setOfferedStatuses(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
