import { formatCode } from '@vouchline/domain/codes';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';

export function RevokeCodeSheet({ code, onClose }) {
  const { t } = useTranslation('codes');
  const showToast = useToast();
  const revokeCode = useCallable('revokeClusterCode');

  async function confirmRevocation() {
    const { isSuccess } = await revokeCode.run({ codeId: code.id });
    if (!isSuccess) return;
    showToast(t('revoke.done'));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('revoke.title', { code: formatCode(code.code) })}
      body={t('revoke.body')}
      mutation={revokeCode}
      namespace="codes"
      label={t('revoke.submit')}
      onPress={confirmRevocation}
      onClose={onClose}
    />
  );
}
