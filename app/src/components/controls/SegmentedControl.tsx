import { View } from 'react-native';

import { colors, useTheme } from '../../theme';
import { Text } from '../content/Text';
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

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-card">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.value}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            disabled={disabled}
            className="min-h-11 flex-1 justify-center rounded-control px-1"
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
