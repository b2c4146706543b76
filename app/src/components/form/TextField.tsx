import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { Input, type InputProps } from '../controls/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'ref' | 'value' | 'onChangeText' | 'onBlur'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  disabled,
  ...inputProps
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} errorMessage={error?.message}>
      <Input
        aria-label={label}
        readOnly={disabled}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={invalid}
      />
    </FieldFrame>
  );
}

export function MultilineField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return <TextField multiline {...props} />;
}

/** Holds the typed text; `fieldRules.number` converts it. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return <TextField inputMode="decimal" isLtr {...props} />;
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  return (
    <TextField
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      isLtr
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      isLtr
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          label={t(isVisible ? 'common.actions.hidePassword' : 'common.actions.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
