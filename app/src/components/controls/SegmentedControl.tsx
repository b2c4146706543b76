import { View } from 'react-native';

import { colors, useTheme } from '../../theme';
import { Text } from '../content/Text';
import { useIsCompact } from '../layout/useIsCompact';
import type { OptionValue, SingleChoiceProps } from './option';
import { RadioButton } from './RadioButton';

interface SegmentedControlProps<Value extends OptionValue> extends SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label?: string;
  disabled?: boolean;
}

/** Two to five choices that share the available width. */
export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  label,
  disabled,
}: SegmentedControlProps<Value>) {
  const { getToneColor } = useTheme();
  // Equal widths would split long labels, so compact segments fit their labels and wrap.
  const widthClassName = useIsCompact() ? 'min-w-11 max-w-full grow' : 'flex-1';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-card"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.value}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            disabled={disabled}
            className={`min-h-11 justify-center rounded-control px-1 ${widthClassName}`}
            style={{
              backgroundColor: isSelected
                ? getToneColor(option.tone ?? 'accent')
                : colors.transparent,
            }}
          >
            <Text
              variant={options.length > 3 ? 'caption' : 'body'}
              weight={isSelected ? 'semibold' : 'regular'}
              tone={isSelected ? 'inverse' : 'muted'}
              align="center"
              numberOfLines={2}
            >
              {option.label}
            </Text>
          </RadioButton>
        );
      })}
    </View>
  );
}
