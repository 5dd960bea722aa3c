import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useSession';
import { formatRecipient, getUserRecipient } from '../signIn/recipient';

export function ProfileCard({ onPress }) {
  const { t } = useTranslation('settings');
  const { displayName } = useAccount().manager;
  const address = formatRecipient(getUserRecipient(useUser()));

  return (
    <Card aria-label={t('profile.open', { name: displayName })} onPress={onPress}>
      <Row gap="md">
        <Avatar name={displayName} tone="accent" size={48} />
        <Column isFlexible>
          <Text variant="button" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {address}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="secondary" />
      </Row>
    </Card>
  );
}
