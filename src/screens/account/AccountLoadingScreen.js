import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { useLanguage } from '../../hooks/useLanguage';
import { useCallable } from '../../hooks/useMutation';
import { useSignOut } from '../../hooks/useSignOut';
import { getErrorMessage } from '../../utils/errorMessage';

/** Shown until the account is loaded. On a first sign-in it creates the manager. */
export function AccountLoadingScreen({ query }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const signOut = useSignOut();
  const { run, error } = useCallable('createManager');
  const createManager = () => run({ language });

  const handleManagerMissing = useEffectEvent(createManager);
  useEffect(() => {
    if (query.isManagerMissing) handleManagerMissing();
  }, [query.isManagerMissing]);

  const skeleton = [120, 80, 80, 96].map((height, index) => (
    <SkeletonBlock key={index} height={height} />
  ));

  return (
    <Screen header={<View style={styles.header} />} query={query}>
      {error ? (
        <EmptyState
          icon={CloudAlert}
          tone="warning"
          title={t('states.errorTitle')}
          body={getErrorMessage(t, error.reason)}
          action={{ label: t('actions.retry'), onPress: createManager }}
        />
      ) : (
        <QueryState query={query} skeleton={skeleton} />
      )}
      {(error || query.isDisconnected) && (
        <Button variant="plain" label={t('actions.signOut')} onPress={signOut} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { height: 68 } });
