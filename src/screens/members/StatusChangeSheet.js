import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { getFirstName } from '../../utils/names';

const CALLABLE_NAMES = {
  active: 'reinstateMember',
  suspended: 'suspendMember',
  removed: 'removeMember',
};

export function StatusChangeSheet({ member, nextStatus, onClose }) {
  const { t } = useTranslation('members');
  const { formatMoney } = useFormat();
  const showToast = useToast();
  const changeStatus = useCallable(CALLABLE_NAMES[nextStatus]);
  // The listener can deliver the new status before the callable returns.
  const [freesCapacity] = useState(member.status === 'active');
  const values = { name: getFirstName(member.name), amount: formatMoney(member.operatingLimit) };

  const consequences = [
    t(`change.${nextStatus}.body`, values),
    freesCapacity && t('change.freedCapacity', values),
    nextStatus !== 'active' &&
      member.liveTaskCount > 0 &&
      t('change.liveTasks', { count: member.liveTaskCount }),
  ];

  async function submitReason(reason) {
    const { isSuccess } = await changeStatus.run({ memberId: member.id, reason });
    if (!isSuccess) return;
    onClose();
    showToast(t(`change.${nextStatus}.done`, values));
  }

  return (
    <ReasonSheet
      title={t(`change.${nextStatus}.title`, values)}
      body={consequences.filter(Boolean).join(' ')}
      variant={nextStatus === 'active' ? 'primary' : 'danger'}
      mutation={changeStatus}
      namespace="members"
      label={t(`change.${nextStatus}.submit`)}
      onSubmit={submitReason}
      onClose={onClose}
    />
  );
}
