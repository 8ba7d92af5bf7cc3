import { View } from 'react-native';

import { DividedRows } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { SelectProps } from './SegmentedControl';
import { Sheet } from './Sheet';

/** Picks one of `options` and closes. */
export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <DividedRows>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.description}
              trailing={
                option.value === value ? (
                  <Icon name="checkmark-circle" color="accent" />
                ) : (
                  <Icon name="radio-button-off" color="inputBorder" />
                )
              }
              onPress={() => {
                onChange(option.value);
                onClose();
              }}
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
