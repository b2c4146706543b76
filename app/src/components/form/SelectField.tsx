import type { FieldValues } from 'react-hook-form';

import { useFormat } from '../../utils';
import type { OptionValue } from '../controls/option';
import type { OptionSource } from '../overlays/OptionList';
import { MultiSelectSheet, SelectSheet } from '../overlays/SelectSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

type SelectFieldProps<Values extends FieldValues> = PickerFieldProps<Values> &
  OptionSource<OptionValue>;

/** Holds the chosen option's value, or "" when nothing is chosen. */
export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>) {
  return (
    <PickerField<Values, OptionValue>
      {...props}
      emptyValue=""
      formatValue={(value) => props.options.find((option) => option.value === value)?.label}
      renderPicker={(picker) => <SelectSheet {...props} {...picker} isOpen title={props.label} />}
    />
  );
}

/** Holds an array of the chosen options' values. */
export function MultiSelectField<Values extends FieldValues>(props: SelectFieldProps<Values>) {
  const { formatList } = useFormat();

  return (
    <PickerField<Values, OptionValue[]>
      {...props}
      emptyValue={[]}
      formatValue={(values) =>
        formatList(props.options.map((option) => values.includes(option.value) && option.label))
      }
      renderPicker={({ value, ...picker }) => (
        <MultiSelectSheet {...props} {...picker} values={value} isOpen title={props.label} />
      )}
    />
  );
}
