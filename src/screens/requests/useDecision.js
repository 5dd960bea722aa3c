import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { reconnectQueries } from '../../stores/queryStore';
import { getErrorMessage } from '../../utils/errorMessage';

const CONFLICT_REASONS = ['request_already_decided', 'request_expired'];

/**
 * Returns the mutation of `callableName` and `submitDecision(input)`. A success returns to
 * Requests; a conflict closes the sheet and refreshes the request. Any other error stays in it.
 */
export function useDecision({ callableName, successMessage, onClose }) {
  const { t } = useTranslation('requests');
  const { database } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const mutation = useCallable(callableName);

  async function submitDecision(input) {
    const { isSuccess, error } = await mutation.run(input);
    if (isSuccess) {
      onClose();
      showToast(successMessage);
      navigation.popTo('Tabs', { screen: 'Requests' });
    } else if (CONFLICT_REASONS.includes(error?.reason)) {
      onClose();
      showToast(getErrorMessage(t, error.reason), 'warning');
      reconnectQueries(database);
    }
  }

  return { mutation, submitDecision };
}
