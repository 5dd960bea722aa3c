import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function CrashFallback({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('states.crashTitle')}
        body={t('states.crashBody')}
        action={{ label: t('states.crashAction'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
