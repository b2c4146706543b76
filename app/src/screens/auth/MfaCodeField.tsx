import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { textVariants } from '../../theme';
import type { MfaCodeForm } from './useMfaCodeForm';

const INPUT_PROPS = {
  totp: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  recovery: { autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

export function MfaCodeField({
  codeForm,
  autoFocus,
}: {
  codeForm: MfaCodeForm;
  autoFocus?: boolean;
}) {
  const { t } = useTranslation();
  const { kind, form, submitCode } = codeForm;

  return (
    <TextField
      {...INPUT_PROPS[kind]}
      control={form.control}
      name="code"
      label={t(`auth.mfa.${kind}.label`)}
      icon={KeyRound}
      isLtr
      autoFocus={autoFocus}
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={() => submitCode()}
      style={{ fontSize: textVariants.title.fontSize, letterSpacing: 4 }}
    />
  );
}
