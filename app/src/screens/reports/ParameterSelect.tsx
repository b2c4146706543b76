import { useState } from 'react';
import { View } from 'react-native';

import { PickerButton, SelectSheet, type Option } from '../../components';

interface ParameterSelectProps {
  label: string;
  options: Option[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function ParameterSelect({ label, ...choice }: ParameterSelectProps) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View className="flex-1">
      <PickerButton
        label={label}
        placeholder={label}
        valueText={choice.options.find(({ value }) => value === choice.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet {...choice} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </View>
  );
}
