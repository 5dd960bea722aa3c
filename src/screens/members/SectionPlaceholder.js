import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';

/** Replaces a section whose `query` has no data. A failed listener resubscribes by itself. */
export function SectionPlaceholder({ query, height }) {
  const { t } = useTranslation('members');

  if (query.isDisconnected) {
    return <Notice tone="neutral" icon={CloudOff} message={t('sectionUnavailable')} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}
