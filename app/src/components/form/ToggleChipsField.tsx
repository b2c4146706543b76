import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { getChipClassName } from '../controls/FilterChips';
import type { Option, OptionValue } from '../controls/option';
import { Touchable } from '../controls/Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ToggleChipsFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<OptionValue>[];
}

/** Holds an array of the chosen options' values. For a few short labels, all visible at once. */
export function ToggleChipsField<Values extends FieldValues>({
  control,
  name,
  options,
  disabled,
  ...frameProps
}: ToggleChipsFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const values: OptionValue[] = field.value;

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <View role="group" aria-label={frameProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, label }) => {
          const isChecked = values.includes(value);
          const toggledValues = isChecked
            ? values.filter((other) => other !== value)
            : [...values, value];
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={isChecked}
              disabled={disabled}
              onPress={() => field.onChange(toggledValues)}
              className={getChipClassName(isChecked)}
            >
              <Text variant="caption" weight="semibold" tone={isChecked ? 'inverse' : 'foreground'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}
