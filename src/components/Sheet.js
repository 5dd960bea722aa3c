import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useColors } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 180;

function useEntryOffset() {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : ENTRY_DURATION_MS;
    const animation = Animated.timing(offset, { toValue: 0, duration, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [offset, isMotionReduced]);

  return offset;
}

/**
 * A bottom sheet that is open while it is mounted; Android's back button closes it. With
 * `hasUnsavedInput`, a tap on the backdrop does not. Pass `isList` if the content scrolls itself.
 */
export function Sheet({ title, onClose, hasUnsavedInput = false, isList = false, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const translateY = useEntryOffset();
  const sheetStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    transform: [{ translateY }],
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={hasUnsavedInput ? undefined : onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View style={[styles.sheet, isList && styles.tallSheet, sheetStyle]}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} color="secondary" label={t('actions.close')} onPress={onClose} />
          </Row>
          {isList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  dismissArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  tallSheet: { height: '85%' },
  header: { paddingTop: SPACING.lg, paddingLeft: SPACING.screen, paddingRight: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
  content: { gap: SPACING.lg, padding: SPACING.screen, paddingTop: SPACING.sm },
});
