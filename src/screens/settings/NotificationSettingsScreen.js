import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { CategorySwitches } from '../activity/CategorySwitches';
import { PushPermissionNotice } from '../activity/PushPermissionNotice';
import { StalledThresholdSheet } from '../live/StalledThresholdSheet';

export function NotificationSettingsScreen() {
  const { t } = useTranslation('activity');
  const { manager } = useAccount();
  const [isEditingThreshold, setIsEditingThreshold] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <PushPermissionNotice />
      <SectionLabel>{t('settings.categories')}</SectionLabel>
      <CategorySwitches />
      <RowGroup>
        <ListRow
          icon={Timer}
          title={t('settings.threshold')}
          subtitle={t('settings.thresholdValue', { minuteCount: manager.stalledTaskMinutes })}
          onPress={() => setIsEditingThreshold(true)}
        />
      </RowGroup>
      <Text variant="caption" color="secondary">
        {t('settings.privacy')}
      </Text>
      {isEditingThreshold && <StalledThresholdSheet onClose={() => setIsEditingThreshold(false)} />}
    </Screen>
  );
}
