import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { AddressForm } from './AddressForm';
import { SignInHero } from './SignInHero';

/** Returns a ScrollView ref that scrolls to `offset` when the keyboard opens. */
function useKeyboardScroll(offset) {
  const scrollView = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current.scrollTo({ y: offset }),
    );
    return () => subscription.remove();
  }, [offset]);
  return scrollView;
}

export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [heroHeight, setHeroHeight] = useState(0);
  // The hero's lower edge stays behind the status bar, whose icons are light.
  const scrollView = useKeyboardScroll(heroHeight - insets.top);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <SignInHero onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)} />
        <Column gap="sm" style={styles.form}>
          <AddressForm />
          <Text variant="caption" color="secondary" align="center">
            {t('newHere')}
          </Text>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  form: { flexGrow: 1, justifyContent: 'space-between', padding: SPACING.screen },
});
