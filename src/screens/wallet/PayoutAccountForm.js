import { zodResolver } from '@hookform/resolvers/zod';
import {
  findPayoutAccountViolation,
  findPayoutProvider,
  linkPayoutAccountSchema,
} from '@vouchline/domain/wallet';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormTextField } from '../../components/FormTextField';
import { MutationButton } from '../../components/MutationButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useCallable } from '../../hooks/useMutation';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';
import { ConfirmIdentitySheet } from '../signIn/ConfirmIdentitySheet';
import { ProviderField } from './ProviderField';

const FIELDS_BY_REASON = { account_not_found: 'accountNumber', provider_unknown: 'providerCode' };

const INPUT_PROPS_BY_TYPE = {
  // An IBAN contains letters.
  bank: { keyboardType: 'numbers-and-punctuation', autoComplete: 'off' },
  mobile_money: { keyboardType: 'phone-pad', autoComplete: 'tel' },
};

export function PayoutAccountForm({ screenProps, wallet, onClose }) {
  const { t } = useTranslation('wallet');
  const { config } = useAccount();
  const showToast = useToast();
  const linkAccount = useCallable('linkPayoutAccount');

  const { control, handleSubmit, setError } = useForm({
    defaultValues: { providerCode: '', accountNumber: '' },
    resolver: zodResolver(linkPayoutAccountSchema),
  });
  const { providerCode, accountNumber } = useWatch({ control });
  const providerType = findPayoutProvider(config, providerCode)?.type ?? 'bank';
  const violation =
    config.payoutProviders.length === 0 ? 'providers_missing' : findPayoutAccountViolation(wallet);
  const reason = linkAccount.error?.reason;
  const isConfirmingIdentity = reason === 'recent_sign_in_required';

  const submitForm = handleSubmit(async (input) => {
    const { isSuccess, error } = await linkAccount.run(input);
    const fieldName = FIELDS_BY_REASON[error?.reason];
    if (fieldName) setError(fieldName, { message: error.reason });
    if (!isSuccess) return;
    showToast(t('payout.linked'));
    onClose();
  });

  return (
    <Screen
      {...screenProps}
      footer={
        <MutationButton
          mutation={linkAccount}
          namespace="wallet"
          label={t('payout.submit')}
          disabledReason={violation && getErrorMessage(t, violation)}
          errorMessage={isConfirmingIdentity || FIELDS_BY_REASON[reason] ? null : undefined}
          onPress={submitForm}
        />
      }
    >
      <Text color="secondary">{t('payout.introduction')}</Text>
      <ProviderField control={control} />
      <FormTextField
        control={control}
        name="accountNumber"
        namespace="wallet"
        label={t(`payout.number.${providerType}`)}
        hint={t('payout.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        {...INPUT_PROPS_BY_TYPE[providerType]}
      />
      {wallet.payoutAccount && (
        <Button variant="plain" label={t('payout.keep')} onPress={onClose} />
      )}
      <DiscardGuard
        isActive={accountNumber !== ''}
        title={t('payout.discardTitle')}
        body={t('payout.discardBody')}
        label={t('payout.discard')}
        cancelLabel={t('payout.keepEditing')}
      />
      {isConfirmingIdentity && (
        <ConfirmIdentitySheet onConfirmed={() => submitForm()} onClose={linkAccount.reset} />
      )}
    </Screen>
  );
}
