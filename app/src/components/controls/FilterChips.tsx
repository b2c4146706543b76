import { ScrollView } from 'react-native';

import { Text } from '../content/Text';
import type { OptionValue, SingleChoiceProps } from './option';
import { RadioButton } from './RadioButton';

export function getChipClassName(isSelected: boolean): string {
  return `min-h-11 min-w-11 items-center justify-center rounded-full border px-4 ${isSelected ? 'border-accent bg-accent' : 'border-line bg-card'}`;
}

/** A horizontally scrolling single choice that extends to the screen's edges. */
export function FilterChips<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.value}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            className={getChipClassName(isSelected)}
          >
            <Text variant="caption" weight="semibold" tone={isSelected ? 'inverse' : 'foreground'}>
              {option.label}
            </Text>
          </RadioButton>
        );
      })}
    </ScrollView>
  );
}
