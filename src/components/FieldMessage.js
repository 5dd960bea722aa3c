import { Text } from './Text';

/** The line under a field: its error, which is announced, or else its hint. */
export function FieldMessage({ error, hint }) {
  if (!error && !hint) return null;
  return (
    <Text
      variant="caption"
      color={error ? 'danger' : 'secondary'}
      role={error ? 'alert' : undefined}
    >
      {error ?? hint}
    </Text>
  );
}
