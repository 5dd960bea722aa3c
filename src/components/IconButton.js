import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color,
  isTinted,
  isDisabled,
  style,
  children,
  ...props
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        isTinted && { backgroundColor: colors.primaryTint },
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon icon={icon} size={isTinted ? 20 : 24} color={isTinted ? 'primary' : color} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  disabled: { opacity: 0.35 },
});
