import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { useToastStore } from '../stores/toastStore';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const VISIBLE_MS = 3500;

// Clears the tab bar and a pinned footer.
const BOTTOM_OFFSET = 88;

export function Toast() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Row
      role="status"
      gap="md"
      style={[
        styles.toast,
        { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.text },
      ]}
    >
      <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} color="page" />
      <Text variant="bodyStrong" color="page" style={styles.message}>
        {toast.message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
