import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useClusterCounters } from '../../hooks/useAccount';
import { usePushPermissionRequest } from '../../hooks/usePushNotifications';
import { usePushStore } from '../../stores/pushStore';

function dismissPrompt() {
  usePushStore.setState({ isPromptDismissed: true });
}

/** Offers notifications once the cluster has a member or a request to be notified about. */
export function PushPrompt() {
  const { t } = useTranslation('activity');
  const { permission, isPromptDismissed } = usePushStore();
  const requestPermission = usePushPermissionRequest();
  const counters = useClusterCounters().data;
  const hasPeople =
    counters?.activeAgentCount || counters?.activeRiderCount || counters?.pendingRequestCount;

  if (permission !== 'undetermined' || isPromptDismissed || !hasPeople) return null;
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={BellRing} tone="accent" />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t('prompt.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('prompt.body')}
          </Text>
        </Column>
      </Row>
      <Row isWrapping>
        <Button isCompact variant="plain" label={t('prompt.dismiss')} onPress={dismissPrompt} />
        <Button
          isCompact
          variant="tinted"
          label={t('prompt.accept')}
          onPress={requestPermission}
          style={styles.growing}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
