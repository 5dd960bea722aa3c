import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** Picks one of `options`, a list of `{ value, label, description }`, and closes. */
export function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectValue(nextValue) {
    onChange(nextValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup dividerInset="text">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
