import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useSignedImage } from '../hooks/useSignedImages';
import { useColors } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const UNAVAILABLE_STATES = {
  failed: { icon: RotateCw, messageKey: 'images.failed' },
  offline: { icon: WifiOff, messageKey: 'images.offline' },
};

/**
 * Image number `index` of `images`, the result of useSignedImages; `style` sizes it. With `onPress`
 * it is a cropped thumbnail, and without it the whole image on the viewer's dark background.
 */
export function SignedImage({ images, index, label, onPress, style }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { url, status, onLoad, onError, retry } = useSignedImage(images, index);
  const [loadedUrl, setLoadedUrl] = useState(null);

  const isThumbnail = Boolean(onPress);
  const foreground = isThumbnail ? 'secondary' : 'onHero';
  const frameStyle = [
    styles.frame,
    isThumbnail && [styles.thumbnail, { backgroundColor: colors.inset }],
    style,
  ];

  if (status in UNAVAILABLE_STATES) {
    const { icon, messageKey } = UNAVAILABLE_STATES[status];
    return (
      <Touchable
        aria-label={`${label}. ${t(messageKey)}`}
        disabled={status === 'offline'}
        onPress={retry}
        style={frameStyle}
      >
        <Icon icon={icon} size={24} color={foreground} />
        <Text variant="caption" color={foreground} align="center" style={styles.message}>
          {t(messageKey)}
        </Text>
      </Touchable>
    );
  }

  function handleLoad() {
    setLoadedUrl(url);
    onLoad();
  }

  const Frame = isThumbnail ? Touchable : View;
  const isLoading = status === 'loading' || loadedUrl !== url;
  return (
    <Frame
      accessible
      role={isThumbnail ? 'button' : 'img'}
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={frameStyle}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {status === 'ready' && (
        <Image
          testID="signed-image"
          accessibilityLabel=""
          source={{ uri: url }}
          // Identity documents must not reach the phone's disk.
          cachePolicy="none"
          contentFit={isThumbnail ? 'cover' : 'contain'}
          allowDownscaling={isThumbnail}
          onLoad={handleLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  thumbnail: { borderRadius: RADII.button, overflow: 'hidden' },
  message: { paddingHorizontal: SPACING.sm },
});
