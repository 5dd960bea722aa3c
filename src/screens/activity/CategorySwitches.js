import { NOTIFICATION_CATEGORIES } from '@vouchline/domain/activity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAccount, useUpdateManager } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useColors } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessage';
import { EVENT_APPEARANCES } from './eventAppearance';

const CATEGORY_APPEARANCES = {
  requests: EVENT_APPEARANCES.request_received,
  kyc: EVENT_APPEARANCES.kyc_verified,
  stalledTasks: EVENT_APPEARANCES.task_stalled,
  disputes: EVENT_APPEARANCES.task_disputed,
  penalties: EVENT_APPEARANCES.bond_penalized,
  payments: EVENT_APPEARANCES.bond_released,
};

export function CategorySwitches() {
  const { t } = useTranslation('activity');
  const { manager } = useAccount();
  const colors = useColors();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const updateManager = useUpdateManager();
  // A native switch moves at once, and would jump back until the server confirms the value.
  const [submittedPreferences, setSubmittedPreferences] = useState(null);
  const preferences = updateManager.isPending
    ? submittedPreferences
    : manager.notificationPreferences;

  async function toggleCategory(category) {
    if (!isOnline || updateManager.isPending) return;
    const notificationPreferences = { ...preferences, [category]: !preferences[category] };
    setSubmittedPreferences(notificationPreferences);
    const { error } = await updateManager.run({ notificationPreferences });
    if (error) showToast(getErrorMessage(t, error.reason), 'danger');
  }

  // The whole row is the touch target; a screen reader reaches the switch itself.
  return (
    <RowGroup>
      {NOTIFICATION_CATEGORIES.map((category) => (
        <ListRow
          key={category}
          {...CATEGORY_APPEARANCES[category]}
          accessible={false}
          role="none"
          tabIndex={-1}
          title={t(`categories.${category}.title`)}
          subtitle={t(`categories.${category}.description`)}
          onPress={() => toggleCategory(category)}
          trailing={
            <Switch
              aria-label={t(`categories.${category}.title`)}
              disabled={!isOnline}
              value={preferences[category]}
              trackColor={{ false: colors.fieldBorder, true: colors.chart }}
              thumbColor={colors.onHero}
              onValueChange={() => toggleCategory(category)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
