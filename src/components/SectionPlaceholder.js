import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** Replaces a section whose `query` has no data. A failed listener resubscribes by itself. */
export function SectionPlaceholder({ query, height }) {
  const { t } = useTranslation();

  if (query.isDisconnected) {
    return <Notice tone="neutral" icon={CloudOff} message={t('states.sectionUnavailable')} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={height} />
    </Skeleton>
  );
}
