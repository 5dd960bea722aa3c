import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SignedImage } from './SignedImage';
import { Text } from './Text';

const ZOOM_PROPS = { minZoom: 1, maxZoom: 4, zoomStep: 1, visualTouchFeedbackEnabled: false };

/**
 * Shows `images`, the result of useSignedImages, full screen while it is mounted. `labels` has one
 * name per image. Android's back button closes it.
 */
export function ImageViewer({ images, labels, initialIndex, onClose }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const frameStyle = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    backgroundColor: colors.viewerBackground,
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={labels[index]}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={[styles.fill, frameStyle]}>
        <Row style={styles.header}>
          <Text role="heading" variant="subheading" color="onHero" style={styles.fill}>
            {labels[index]}
          </Text>
          <IconButton icon={X} color="onHero" label={t('actions.close')} onPress={onClose} />
        </Row>
        <ReactNativeZoomableView key={index} {...ZOOM_PROPS}>
          <SignedImage images={images} index={index} label={labels[index]} style={styles.image} />
        </ReactNativeZoomableView>
        <Row style={styles.footer}>
          <IconButton
            icon={ChevronLeft}
            color="onHero"
            label={t('images.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text variant="caption" color="onHero" align="center" style={styles.fill}>
            {t('images.zoomHint')}
          </Text>
          <IconButton
            icon={ChevronRight}
            color="onHero"
            label={t('images.next')}
            isDisabled={index === labels.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { padding: SPACING.sm, paddingLeft: SPACING.screen },
  image: { flex: 1, alignSelf: 'stretch' },
  footer: { padding: SPACING.sm },
});
