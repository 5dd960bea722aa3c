import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ImageViewer } from '../../components/ImageViewer';
import { Column, Row } from '../../components/Layout';
import { SignedImage } from '../../components/SignedImage';
import { Text } from '../../components/Text';
import { useSignedImages } from '../../hooks/useSignedImages';

export function KycImages({ requestId }) {
  const { t } = useTranslation('requests');
  const images = useSignedImages({ requestId });
  const [viewedIndex, setViewedIndex] = useState(null);
  const labels = [t('idPhoto'), t('selfie')];

  return (
    <Row gap="md" align="flex-start">
      {labels.map((label, index) => (
        <Column key={index} isFlexible gap="xs">
          <SignedImage
            images={images}
            index={index}
            label={label}
            onPress={() => setViewedIndex(index)}
            style={styles.image}
          />
          <Row aria-hidden gap="xs" justify="center">
            <Icon icon={ZoomIn} size={14} color="secondary" />
            <Text variant="caption" color="secondary" style={styles.caption}>
              {label}
            </Text>
          </Row>
        </Column>
      ))}
      {viewedIndex !== null && (
        <ImageViewer
          images={images}
          labels={labels}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ image: { minHeight: 108 }, caption: { flexShrink: 1 } });
