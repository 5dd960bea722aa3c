import { PASSWORD_LIMITS } from '@vouchline/domain/signIn';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../constants/theme';

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation('signIn');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      name="password"
      namespace="signIn"
      label={t('password.label')}
      hint={isNew ? t('password.hint', PASSWORD_LIMITS) : undefined}
      errorValues={PASSWORD_LIMITS}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="secondary"
          label={t(isVisible ? 'password.hide' : 'password.show')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -SPACING.sm } });
