import { ERASURE_DELAY_DAYS } from '@vouchline/domain/deletion';
import { KYC_RETENTION_DAYS } from '@vouchline/domain/requests';
import Bug from 'lucide-react-native/icons/bug';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';

const TOPIC_ICONS = {
  profile: User,
  money: Wallet,
  members: IdCard,
  devices: Smartphone,
  crashes: Bug,
  offline: HardDrive,
};

function TopicCard({ topic }) {
  const { t } = useTranslation('settings');
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconTile icon={TOPIC_ICONS[topic]} />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {t(`privacy.${topic}.title`)}
          </Text>
          <Text variant="caption" color="secondary">
            {t(`privacy.${topic}.purpose`)}
          </Text>
        </Column>
      </Row>
      <Text>{t(`privacy.${topic}.body`, { days: KYC_RETENTION_DAYS })}</Text>
    </Card>
  );
}

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation('settings');

  return (
    <Screen title={t('privacy.title')}>
      <Notice icon={Lock} message={t('privacy.encrypted')} detail={t('privacy.permissions')} />
      <SectionLabel>{t('privacy.collected')}</SectionLabel>
      {Object.keys(TOPIC_ICONS).map((topic) => (
        <TopicCard key={topic} topic={topic} />
      ))}
      <SectionLabel>{t('privacy.choices')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('deletion.title')}
          subtitle={t('privacy.erasure', { days: ERASURE_DELAY_DAYS })}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
