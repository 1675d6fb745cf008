import { CheckRow } from './ListRow';
import { Sheet } from './Sheet';

/** A choice of one of `options` (`{ value, title, subtitle, icon }`), which closes on a tap. */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <CheckRow
          key={String(optionValue)}
          role="radio"
          isChecked={optionValue === value}
          onPress={() => {
            onClose();
            onSelect(optionValue);
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
