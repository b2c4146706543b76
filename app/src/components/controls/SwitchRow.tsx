import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { colors, useTheme } from '../../theme';
import { ListRow } from '../content/ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { accent } = useTheme();

  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.outline, true: accent }}
          thumbColor={colors.foreground}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
