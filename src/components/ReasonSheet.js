import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeText, reasonSchema, TEXT_LIMITS } from '@vouchline/domain/fields';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { DecisionPrompt } from './DecisionSheet';
import { FormTextField } from './FormTextField';
import { MutationButton } from './MutationButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

const formSchema = z.object({ reason: reasonSchema });

function ReasonField({ control, characterCount }) {
  const { t } = useTranslation();
  const isTooLong = characterCount > TEXT_LIMITS.maxReasonLength;

  return (
    <View>
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('reasonSheet.label')}
        hint={t('reasonSheet.hint', TEXT_LIMITS)}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <Text variant="caption" color={isTooLong ? 'danger' : 'secondary'} style={styles.counter}>
        {`${characterCount}/${TEXT_LIMITS.maxReasonLength}`}
      </Text>
    </View>
  );
}

/**
 * States the consequence of a mutation and passes a valid reason to `onSubmit`. Closing with typed
 * text asks first. `children` go above the consequence; other props go to its MutationButton.
 */
export function ReasonSheet({ title, body, onSubmit, onClose, children, ...buttonProps }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(formSchema),
  });
  const characterCount = normalizeText(useWatch({ control, name: 'reason' })).length;
  const hasUnsavedInput = characterCount > 0;

  function requestClose() {
    if (hasUnsavedInput) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  return (
    <Sheet
      title={isConfirmingDiscard ? t('reasonSheet.discardTitle') : title}
      hasUnsavedInput={hasUnsavedInput}
      onClose={requestClose}
    >
      {isConfirmingDiscard ? (
        <DecisionPrompt
          body={t('reasonSheet.discardBody')}
          label={t('reasonSheet.discard')}
          cancelLabel={t('reasonSheet.keep')}
          onPress={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        <>
          {children}
          <Text color="secondary">{body}</Text>
          <ReasonField control={control} characterCount={characterCount} />
          <MutationButton
            variant="danger"
            onPress={handleSubmit(({ reason }) => onSubmit(reason))}
            {...buttonProps}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', top: 0, right: 0 } });
