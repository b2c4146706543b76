import { useController, type FieldValues } from 'react-hook-form';

import type { Option, OptionValue } from '../controls/option';
import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SegmentedFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<OptionValue>[];
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  options,
  disabled,
  ...frameProps
}: SegmentedFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame {...frameProps} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </FieldFrame>
  );
}
