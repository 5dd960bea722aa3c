import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Column, Row } from '../../components/Layout';
import { MutationButton } from '../../components/MutationButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useUser } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { formatRecipient, getUserRecipient } from './recipient';
import { useNameForm } from './useNameForm';

/** Renders outside any navigator, until the manager has a name. */
export function NameScreen() {
  const { t } = useTranslation('signIn');
  const address = formatRecipient(getUserRecipient(useUser()));
  const signOut = useSignOut();
  const { fieldProps, buttonProps } = useNameForm();

  const header = (
    <Row justify="space-between" style={styles.header}>
      <BrandMark size={40} />
      <Button isCompact variant="plain" label={t('actions.signOut')} onPress={() => signOut()} />
    </Row>
  );

  return (
    <Screen
      header={header}
      footer={<MutationButton label={t('actions.continue')} {...buttonProps} />}
    >
      <Column gap="sm" style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('name.title')}
        </Text>
        <Text color="secondary">{t('name.body')}</Text>
      </Column>
      <FormTextField autoFocus hint={t('name.signedInAs', { address })} {...fieldProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md, paddingLeft: SPACING.screen, paddingRight: SPACING.sm },
  introduction: { paddingVertical: SPACING.sm },
});
