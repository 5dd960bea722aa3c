import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

/**
 * `items` is a list of `{ key, isDone, title, subtitle, onPress }`. The title states the item's
 * status in words. `onPress` opens the screen that resolves it, and applies only while it blocks.
 */
export function Checklist({ items }) {
  return (
    <RowGroup>
      {items.map(({ key, isDone, title, subtitle, onPress }) => (
        <ListRow
          key={key}
          accessible
          icon={isDone ? Check : CircleAlert}
          tone={isDone ? 'success' : 'warning'}
          title={title}
          subtitle={subtitle}
          onPress={isDone ? undefined : onPress}
        />
      ))}
    </RowGroup>
  );
}
