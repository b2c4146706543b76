import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../controls/SwitchRow';
import { ListCard } from '../layout/ListCard';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values>) {
  const { field } = useController({ control, name });

  return (
    <ListCard>
      <SwitchRow
        title={label}
        subtitle={hint}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </ListCard>
  );
}
