import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PasswordField, type FieldProps } from '../../components';
import { i18n } from '../../i18n';
import { credentialRules, PASSWORD_MIN_LENGTH } from '../auth/credentialRules';

export const newPasswordSchema = z
  .object({ password: credentialRules.newPassword, repeatedPassword: z.string() })
  .refine(({ password, repeatedPassword }) => password === repeatedPassword, {
    path: ['repeatedPassword'],
    error: () => i18n.t('accounts.passwordMismatch'),
  });

export const EMPTY_NEW_PASSWORD = { password: '', repeatedPassword: '' };

export function NewPasswordFields<Values extends typeof EMPTY_NEW_PASSWORD>({
  control,
}: Pick<FieldProps<Values>, 'control'>) {
  const { t } = useTranslation();

  return (
    <>
      <PasswordField
        control={control}
        name={'password' as Path<Values>}
        label={t('accounts.newPassword')}
        hint={t('accounts.passwordHint', { limit: PASSWORD_MIN_LENGTH })}
        autoComplete="new-password"
      />
      <PasswordField
        control={control}
        name={'repeatedPassword' as Path<Values>}
        label={t('accounts.repeatPassword')}
        autoComplete="new-password"
      />
    </>
  );
}
