import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';
import { getFirstName } from '../../utils/names';
import { useDecision } from './useDecision';

export function DeclineSheet({ request, onClose }) {
  const { t } = useTranslation('requests');
  const { mutation, submitDecision } = useDecision({
    callableName: 'declineRequest',
    successMessage: t('decline.done'),
    onClose,
  });

  return (
    <ReasonSheet
      title={t('decline.title', { name: getFirstName(request.legalName) })}
      body={t('decline.body')}
      mutation={mutation}
      namespace="requests"
      label={t('decline.submit')}
      onSubmit={(reason) => submitDecision({ requestId: request.id, reason })}
      onClose={onClose}
    />
  );
}
