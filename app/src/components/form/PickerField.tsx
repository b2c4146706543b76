import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { IconComponent } from '../content/Icon';
import { PickerButton } from '../controls/PickerButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface PickerFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder?: string;
  icon?: IconComponent;
}

interface PickerBehavior<Value> {
  /** What the clear button of an optional field sets. */
  emptyValue: Value;
  formatValue: (value: Value) => string | undefined;
  renderPicker: (picker: {
    value: Value;
    onChange: (value: Value) => void;
    onClose: () => void;
  }) => ReactNode;
}

/** The shared body of the fields whose value is chosen in a sheet or the device's picker. */
export function PickerField<Values extends FieldValues, Value>(
  props: PickerFieldProps<Values> & PickerBehavior<Value>,
) {
  const { control, name, label, hint, isOptional, emptyValue, formatValue, renderPicker } = props;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: Value = field.value ?? emptyValue;

  function closePicker() {
    setIsOpen(false);
    field.onBlur();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
    >
      <PickerButton
        label={label}
        valueText={formatValue(value)}
        placeholder={props.placeholder}
        icon={props.icon}
        disabled={props.disabled}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(emptyValue) : undefined}
      />
      {isOpen && renderPicker({ value, onChange: field.onChange, onClose: closePicker })}
    </FieldFrame>
  );
}
