import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SIZES, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  outline: { foreground: 'primary', border: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  dangerTinted: { foreground: 'danger', background: 'dangerTint' },
  hero: { foreground: 'heroStart', background: 'heroButton' },
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  return { foreground: 'secondary', background: variant === 'plain' ? undefined : 'inset' };
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isPending = false,
  style,
  ...props
}) {
  const colors = useColors();
  const { foreground, background, border } = getAppearance(variant, isDisabled);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isPending && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: RADII.field },
  label: { flexShrink: 1 },
});
