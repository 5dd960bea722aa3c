import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of a screen: safe areas, header, offline banner (with the age of `query`), a `toolbar`
 * fixed above the content, and a `footer` pinned above the keyboard. The content scrolls; pass
 * `isList` when it is a QueryList, which scrolls itself. `header` replaces the standard header.
 */
export function Screen({
  title,
  isRoot,
  action,
  header = <ScreenHeader title={title} isRoot={isRoot} action={action} />,
  query,
  toolbar,
  footer,
  isList = false,
  children,
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.border };
  const bottomInsetStyle = {
    height: hasTabBar ? 0 : insets.bottom,
    backgroundColor: footer ? colors.surface : colors.page,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        <OfflineBanner query={query} />
        {toolbar && (
          <Column gap="sm" style={styles.toolbar}>
            {toolbar}
          </Column>
        )}
        {isList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column gap="sm" style={[styles.footer, footerColors]}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
      <View style={bottomInsetStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xl,
  },
  footer: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
