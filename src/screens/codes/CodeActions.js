import { formatCode } from '@vouchline/domain/codes';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

export function CodeActions({ code, onShowQrCode, onRevoke }) {
  const { t } = useTranslation('codes');
  const { manager } = useAccount();
  const { formatDate } = useFormat();
  const { sharing } = useServices();
  const showToast = useToast();

  function shareCode() {
    const message = t('shareMessage', {
      context: code.role,
      name: manager.displayName,
      code: formatCode(code.code),
      date: formatDate(code.expiresAt, 'dayMonth'),
    });
    sharing.shareText(message).catch(() => showToast(t('shareFailed'), 'danger'));
  }

  async function copyCode() {
    await sharing.copyText(code.code);
    showToast(t('copied'));
  }

  return (
    <Row isWrapping>
      <Button
        isCompact
        variant="tinted"
        icon={Share2}
        label={t('share')}
        onPress={shareCode}
        style={styles.growing}
      />
      <IconButton isTinted icon={Copy} label={t('copy')} onPress={copyCode} />
      <IconButton isTinted icon={QrCode} label={t('qr.open')} onPress={() => onShowQrCode(code)} />
      <Button
        isCompact
        variant="dangerTinted"
        label={t('revoke.open')}
        onPress={() => onRevoke(code)}
        style={styles.growing}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
