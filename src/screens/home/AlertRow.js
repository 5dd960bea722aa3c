import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';
import { ALERT_DEFINITIONS } from './alertDefinitions';

/** `alert` and `context` are an item and the argument of `listAlerts`. */
export function AlertRow({ alert: { type, record, isOverflow }, context }) {
  const { t } = useTranslation('home');
  const format = useFormat();
  const navigation = useNavigation();
  const { icon, tone, getValues, getRoute, listRoute } = ALERT_DEFINITIONS[type];

  if (isOverflow) {
    return (
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`alerts.${type}.overflow`)}
        subtitle={t('alerts.openList')}
        onPress={() => navigation.navigate(...listRoute)}
      />
    );
  }

  const input = { ...context, record, format };
  const values = getValues(input);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`alerts.${type}.title`, values)}
      subtitle={t(`alerts.${type}.detail`, values)}
      onPress={() => navigation.navigate(...getRoute(input))}
    />
  );
}
