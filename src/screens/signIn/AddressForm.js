import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { SIGN_IN_CODE } from '@vouchline/domain/signIn';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getDefaultCountryCode } from './countries';
import { EmailField } from './EmailField';
import { createPhoneFormSchema, emailFormSchema } from './formSchemas';
import { PhoneField } from './PhoneField';
import { useCodeRequest } from './useSignInCode';

const CHANNELS = ['phone', 'email'];

/** Takes a phone number or an email and sends a code to it. Each channel keeps its typed text. */
export function AddressForm() {
  const { t } = useTranslation('signIn');
  const navigation = useNavigation();
  const codeRequest = useCodeRequest();
  const [channel, setChannel] = useState('phone');
  const [countryCode, setCountryCode] = useState(getDefaultCountryCode);
  const isPhone = channel === 'phone';
  const { control, handleSubmit, clearErrors, getValues } = useForm({
    defaultValues: { phone: '', email: '' },
    resolver: zodResolver(isPhone ? createPhoneFormSchema(countryCode) : emailFormSchema),
  });

  function changeChannel(nextChannel) {
    codeRequest.reset();
    setChannel(nextChannel);
  }

  function changeCountry(nextCountryCode) {
    clearErrors('phone');
    setCountryCode(nextCountryCode);
  }

  const submitForm = handleSubmit(async (values) => {
    const recipient = { channel, address: values[channel] };
    const { isSuccess } = await codeRequest.run(recipient);
    if (isSuccess) navigation.navigate('SignInCode', recipient);
  });

  const fieldProps = { control, enterKeyHint: 'send', onSubmitEditing: submitForm };
  return (
    <Column gap="md">
      <SegmentedControl
        label={t('channel.label')}
        options={CHANNELS.map((value) => ({ value, label: t(`channel.${value}`) }))}
        value={channel}
        onChange={changeChannel}
      />
      {isPhone ? (
        <PhoneField countryCode={countryCode} onCountryChange={changeCountry} {...fieldProps} />
      ) : (
        <EmailField hint={t('email.hint', SIGN_IN_CODE)} {...fieldProps} />
      )}
      <MutationButton
        mutation={codeRequest}
        namespace="signIn"
        label={t('sendCode')}
        onPress={submitForm}
      />
      <Button
        isCompact
        variant="plain"
        label={t('usePassword')}
        onPress={() => navigation.navigate('Password', { email: getValues('email') })}
      />
    </Column>
  );
}
