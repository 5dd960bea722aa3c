import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Ticket from 'lucide-react-native/icons/ticket';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsCollectionEmpty } from '../../hooks/useAlerts';

const DONE_APPEARANCE = { icon: Check, tone: 'success' };

/** Leads a funded manager to their first member. */
export function FirstSteps({ pendingRequestCount }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const hasCode = useIsCollectionEmpty('codes') === false;
  const codeStep = hasCode ? 'codeCreated' : 'createCode';
  const requestStep = pendingRequestCount > 0 ? 'reviewRequest' : 'awaitRequest';
  const getText = (step) => ({
    title: t(`firstSteps.${step}.title`),
    subtitle: t(`firstSteps.${step}.detail`),
  });

  return (
    <>
      <SectionLabel>{t('firstSteps.title')}</SectionLabel>
      <RowGroup>
        <ListRow {...DONE_APPEARANCE} {...getText('bondFunded')} />
        <ListRow
          {...(hasCode ? DONE_APPEARANCE : { icon: Ticket })}
          {...getText(codeStep)}
          onPress={() => navigation.navigate('Codes', { isCreating: !hasCode })}
        />
        <ListRow
          icon={UserCheck}
          tone={pendingRequestCount > 0 ? 'accent' : 'neutral'}
          {...getText(requestStep)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Requests' })}
        />
      </RowGroup>
    </>
  );
}
