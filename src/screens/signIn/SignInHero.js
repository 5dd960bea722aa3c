import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { LANGUAGE_NAMES, LanguageSheet } from '../settings/LanguageSheet';

// On a shorter screen, the full hero would push the form's button out of view.
const MIN_FULL_HEIGHT = 720;

function LanguageButton() {
  const { t, i18n } = useTranslation('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('language.change', { name: LANGUAGE_NAMES[i18n.language] })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.languageButton}
      >
        <Icon icon={Languages} color="onHeroSecondary" />
        <Text variant="captionStrong" color="onHeroSecondary">
          {i18n.language.toUpperCase()}
        </Text>
      </Touchable>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function SignInHero({ onLayout }) {
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_HEIGHT;

  return (
    <HeroCard
      onLayout={onLayout}
      style={[styles.hero, !isCompact && styles.fullHero, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Row>
        <BrandMark color="heroButton" />
        <Text variant="title" color="onHero" maxFontSizeMultiplier={1.2} style={styles.brand}>
          {t('brand')}
        </Text>
        <LanguageButton />
      </Row>
      <Column gap="md">
        <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onHero">
          {t('headline')}
        </Text>
        {!isCompact && <Text color="onHeroSecondary">{t('tagline')}</Text>}
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: SPACING.lg,
    paddingBottom: SPACING.xl,
    borderRadius: RADII.sheet,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  fullHero: { flexGrow: 1, gap: SPACING.xxl, paddingBottom: SPACING.xxl },
  brand: { flex: 1 },
  languageButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
});
