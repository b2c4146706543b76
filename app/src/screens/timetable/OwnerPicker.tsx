import { useState } from 'react';

import { PickerButton, SelectSheet, type Option } from '../../components';

interface OwnerPickerProps {
  label: string;
  options: Option[];
  value?: string;
  onChange: (value: string) => void;
}

/** Chooses the class or teacher whose week is shown. */
export function OwnerPicker({ label, options, value, onChange }: OwnerPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
