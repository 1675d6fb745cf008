import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A list of `actions` (`{ title, icon, isDestructive, onPress }`), which closes on a tap. Falsy
 * entries are left out.
 */
export function MenuSheet({ title, actions, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions.filter(Boolean).map(({ isDestructive, onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          color={isDestructive ? 'errorText' : 'text'}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
