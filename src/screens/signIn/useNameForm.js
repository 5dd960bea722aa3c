import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@vouchline/domain/managers';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount, useUpdateManager } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';

/** Edits the manager's name. Returns the props of its FormTextField and of its MutationButton. */
export function useNameForm(onSaved) {
  const { t } = useTranslation('signIn');
  const { displayName } = useAccount().manager;
  const isOnline = useIsOnline();
  const updateManager = useUpdateManager();
  const { control, handleSubmit, reset, formState } = useForm({
    values: { displayName },
    resolver: zodResolver(profileSchema),
  });

  const submitForm = handleSubmit(async (profile) => {
    // The keyboard's return key submits even while the button is disabled.
    if (!isOnline) return;
    const { isSuccess } = await updateManager.run(profile);
    if (!isSuccess) return;
    reset(profile);
    onSaved?.();
  });

  return {
    isDirty: formState.isDirty,
    buttonProps: { mutation: updateManager, onPress: submitForm },
    fieldProps: {
      control,
      name: 'displayName',
      label: t('name.label'),
      autoCapitalize: 'words',
      autoComplete: 'name',
      autoCorrect: false,
      enterKeyHint: 'done',
      onSubmitEditing: submitForm,
    },
  };
}
