import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      onPress={() => navigation.goBack()}
      style={styles.backButton}
    />
  );
}

/** A root screen has a large title and no back button. */
export function ScreenHeader({ title, isRoot, action }) {
  return (
    <Row isWrapping justify="space-between" style={styles.header}>
      <Row style={[styles.heading, action && styles.headingWithAction]}>
        {!isRoot && <BackButton />}
        <Text role="heading" variant={isRoot ? 'title' : 'subheading'} style={styles.title}>
          {title}
        </Text>
      </Row>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + SPACING.md * 2,
    alignContent: 'center',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.md,
  },
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  heading: { flexShrink: 1 },
  // An icon always fits beside the title; a wider action wraps to its own line.
  headingWithAction: { maxWidth: '80%' },
  title: { flexShrink: 1, minWidth: 0 },
});
