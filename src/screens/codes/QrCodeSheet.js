import { formatCode } from '@vouchline/domain/codes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { QrCode } from './QrCode';

export function QrCodeSheet({ code, onClose }) {
  const { t } = useTranslation('codes');
  const colors = useColors();
  const formattedCode = formatCode(code.code);

  return (
    <Sheet title={t('qr.title')} onClose={onClose}>
      <Column gap="md" align="center">
        <View
          accessible
          role="img"
          aria-label={t('qr.label', { code: formattedCode })}
          style={[
            styles.frame,
            { backgroundColor: colors.qrBackground, borderColor: colors.border },
          ]}
        >
          <QrCode text={code.code} size={196} color={colors.qrForeground} />
        </View>
        <Text variant="code">{formattedCode}</Text>
        <Text color="secondary" align="center">
          {t('qr.body')}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.xl, borderWidth: 1, borderRadius: RADII.card },
});
