import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { getFirstName } from '../../utils/names';

/** `statuses` lists the statuses that the manager can choose from; the first is preselected. */
export function StatusChangeSheet({ member, statuses, onClose }) {
  const { t } = useTranslation('members');
  const { formatMoney } = useFormat();
  const showToast = useToast();
  const [nextStatus, setNextStatus] = useState(statuses[0]);
  // The listener can deliver the new status before the callable returns.
  const [wasActive] = useState(member.status === 'active');
  const mutations = {
    active: useCallable('reinstateMember'),
    suspended: useCallable('suspendMember'),
    removed: useCallable('removeMember'),
  };
  const mutation = mutations[nextStatus];

  const values = { name: getFirstName(member.name), amount: formatMoney(member.operatingLimit) };
  const isReinstatement = nextStatus === 'active';
  const hasLiveTasks = member.liveTaskCount > 0;
  const consequences = [
    t(`change.${nextStatus}.body`, values),
    wasActive && t('change.freedCapacity', values),
    !isReinstatement && hasLiveTasks && t('change.liveTasks', { count: member.liveTaskCount }),
  ];

  function selectStatus(status) {
    if (!mutation.isPending) setNextStatus(status);
  }

  async function submitReason(reason) {
    const { isSuccess } = await mutation.run({ memberId: member.id, reason });
    if (!isSuccess) return;
    onClose();
    showToast(t(`change.${nextStatus}.done`, values));
  }

  return (
    <ReasonSheet
      title={t(`change.${nextStatus}.title`, values)}
      body={consequences.filter(Boolean).join(' ')}
      variant={isReinstatement ? 'primary' : 'danger'}
      mutation={mutation}
      namespace="members"
      label={t(`change.${nextStatus}.submit`)}
      onSubmit={submitReason}
      onClose={onClose}
    >
      {statuses.length > 1 && (
        <SegmentedControl
          label={t('change.open')}
          options={statuses.map((value) => ({ value, label: t(`change.${value}.open`) }))}
          value={nextStatus}
          onChange={selectStatus}
        />
      )}
    </ReasonSheet>
  );
}
