import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImageViewer } from '../../components/ImageViewer';
import { Row } from '../../components/Layout';
import { SectionLabel } from '../../components/SectionLabel';
import { SignedImage } from '../../components/SignedImage';
import { useSignedImages } from '../../hooks/useSignedImages';

export function TaskProofs({ task }) {
  const { t } = useTranslation('live');
  const images = useSignedImages({ taskId: task.id });
  const [openIndex, setOpenIndex] = useState(null);
  const total = task.proofUrls.length;
  const labels = task.proofUrls.map((_, index) => t('proof.image', { number: index + 1, total }));

  return (
    <>
      <SectionLabel>{t('proof.title')}</SectionLabel>
      <Row isWrapping align="stretch" justify="space-between">
        {labels.map((label, index) => (
          <SignedImage
            key={index}
            images={images}
            index={index}
            label={label}
            onPress={() => setOpenIndex(index)}
            style={styles.thumbnail}
          />
        ))}
      </Row>
      {openIndex !== null && (
        <ImageViewer
          images={images}
          labels={labels}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: '48.5%', minHeight: 120 } });
