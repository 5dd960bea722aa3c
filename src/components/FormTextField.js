import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errorMessage';
import { TextField } from './TextField';

/** A TextField bound to react-hook-form. Its schema error code is translated from `namespace`. */
export function FormTextField({ control, name, namespace, errorValues, ...props }) {
  const { t } = useTranslation(namespace);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && getErrorMessage(t, error.message, errorValues)}
      {...props}
    />
  );
}
