import { NUMBER_FORMATS } from '@vouchline/domain/languages';
import { formatAmount } from '@vouchline/domain/money';
import { parseAmount } from '@vouchline/domain/parseAmount';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { getErrorMessage } from '../../utils/errorMessage';

const EMPTY_INPUT = { text: '', error: 'amount_required' };
const EXAMPLE_AMOUNT = 1_250_050;

/** One keystroke at the end of "50,000" would leave the app's own separator misplaced. */
function ungroupAfterKeystroke(text, formattedText, language) {
  const keptText = text.length > formattedText.length ? formattedText : text;
  const isKeystroke = text.slice(0, -1) === formattedText || formattedText.slice(0, -1) === text;
  if (!isKeystroke) return text;

  const { groupSeparator } = NUMBER_FORMATS[language];
  return keptText.replaceAll(groupSeparator, '') + text.slice(keptText.length);
}

/**
 * The form of one AmountField. `findViolation(amount)` is the domain rule, and `limits` holds the
 * `minimum` and `maximum` that its messages name. `amount` is undefined while the text is invalid.
 */
export function useAmountForm({ initialAmount, limits, findViolation }) {
  const { t, i18n } = useTranslation('wallet');
  const { formatMoney } = useFormat();
  const locale = { currency: useAccount().manager.currency, language: i18n.language };

  const { control, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    defaultValues: { input: initialAmount ? { amount: initialAmount } : EMPTY_INPUT },
  });
  const {
    field: { ref, value: input, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: 'input',
    rules: { validate: (value) => value.error ?? findViolation(value.amount) ?? true },
  });

  /** `details` holds the limits that the server applied, if the refusal came from it. */
  function describeError(reason, details) {
    const { minimum, maximum } = { ...limits, ...details };
    return getErrorMessage(t, reason, {
      minimum: formatMoney(minimum),
      maximum: formatMoney(maximum),
      example: formatAmount(EXAMPLE_AMOUNT, locale),
    });
  }

  // Without `text`, the amount is formatted at render, so it survives a change of language.
  function setAmount(amount) {
    setValue('input', { amount }, { shouldValidate: true });
  }

  const displayedText = input.text ?? formatAmount(input.amount, locale);

  function handleChangeText(nextText) {
    const isFormatted = input.text === undefined;
    const text = isFormatted
      ? ungroupAfterKeystroke(nextText, displayedText, locale.language)
      : nextText;
    onChange({ text, ...parseAmount(text, locale) });
  }

  function handleBlur() {
    if (input.amount) setAmount(input.amount);
    onBlur();
  }

  return {
    amount: input.amount,
    setAmount,
    describeError,
    handleSubmit: (onValid) => handleSubmit((values) => onValid(values.input.amount)),
    fieldProps: {
      ref,
      value: displayedText,
      error: error && describeError(error.message),
      onChangeText: handleChangeText,
      onBlur: handleBlur,
    },
  };
}
