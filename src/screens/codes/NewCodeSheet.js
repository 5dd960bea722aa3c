import { zodResolver } from '@hookform/resolvers/zod';
import {
  CODE_LIMITS,
  createClusterCodeSchema,
  findCodeCreationViolation,
  formatCode,
} from '@vouchline/domain/codes';
import { ROLES } from '@vouchline/domain/fields';
import { addDays } from 'date-fns/addDays';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MutationButton } from '../../components/MutationButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useCallable } from '../../hooks/useMutation';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';

const DEFAULT_VALUES = { role: 'agent', maxUses: 1, expiryDays: 14 };

function useStepperField(control, name) {
  const { t } = useTranslation('codes');
  const { field, fieldState } = useController({ control, name });
  return {
    ...CODE_LIMITS[name],
    label: t(`form.${name}`),
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error && t('errors.out_of_range', CODE_LIMITS[name]),
  };
}

export function NewCodeSheet({ onClose }) {
  const { t } = useTranslation('codes');
  const { manager } = useAccount();
  const { formatDate } = useFormat();
  const now = useNow();
  const showToast = useToast();
  const createCode = useCallable('createClusterCode');

  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(createClusterCodeSchema),
  });
  const { field: role } = useController({ control, name: 'role' });
  const maxUses = useStepperField(control, 'maxUses');
  const expiryDays = useStepperField(control, 'expiryDays');
  const expiryDate = formatDate(addDays(now, expiryDays.value), 'dayMonth');
  const violation = findCodeCreationViolation(manager);

  async function submitForm(input) {
    const { isSuccess, result } = await createCode.run(input);
    if (!isSuccess) return;
    showToast(t('form.created', { code: formatCode(result.code) }));
    onClose();
  }

  return (
    <Sheet title={t('newCode')} onClose={onClose}>
      <SegmentedControl
        label={t('form.role')}
        options={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
      />
      <Stepper hint={t('form.range', CODE_LIMITS.maxUses)} {...maxUses} />
      <Stepper hint={t('form.until', { date: expiryDate })} {...expiryDays} />
      <MutationButton
        mutation={createCode}
        namespace="codes"
        label={t('form.submit')}
        disabledReason={violation && getErrorMessage(t, violation)}
        onPress={handleSubmit(submitForm)}
      />
    </Sheet>
  );
}
