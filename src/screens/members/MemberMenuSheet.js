import CirclePause from 'lucide-react-native/icons/circle-pause';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { getFirstName } from '../../utils/names';
import { StatusChangeSheet } from './StatusChangeSheet';

const MENU_ITEMS = [
  { status: 'suspended', icon: CirclePause, tone: 'warning' },
  { status: 'removed', icon: UserX, tone: 'danger' },
];

/** The reason sheet is nested, because iOS cannot present a modal while another is closing. */
export function MemberMenuSheet({ member, onClose }) {
  const { t } = useTranslation('members');
  const [nextStatus, setNextStatus] = useState(null);

  return (
    <Sheet title={t('menu.title', { name: getFirstName(member.name) })} onClose={onClose}>
      <RowGroup>
        {MENU_ITEMS.map(({ status, ...appearance }) => (
          <ListRow
            key={status}
            {...appearance}
            title={t(`change.${status}.open`)}
            subtitle={t(`menu.${status}`)}
            onPress={() => setNextStatus(status)}
          />
        ))}
      </RowGroup>
      {nextStatus && (
        <StatusChangeSheet member={member} nextStatus={nextStatus} onClose={onClose} />
      )}
    </Sheet>
  );
}
