import { useHaptics } from '../platformContext';
import type { Option, OptionValue } from './option';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioButtonProps<Value extends OptionValue> extends TouchableProps {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

/** One unstyled choice of a radio group, with its role, state and haptic feedback. */
export function RadioButton<Value extends OptionValue>({
  option,
  isSelected,
  onSelect,
  disabled,
  ...props
}: RadioButtonProps<Value>) {
  const haptics = useHaptics();

  function selectOption() {
    haptics.select();
    onSelect(option.value);
  }

  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      disabled={disabled || option.disabled}
      onPress={selectOption}
    />
  );
}
