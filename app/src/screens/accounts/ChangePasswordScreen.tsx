import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { FormScreen, PasswordField, useZodForm } from '../../components';
import { useChangePassword } from '../../hooks/accounts';
import { credentialRules } from '../auth/credentialRules';
import { FormIntro } from './FormIntro';
import { EMPTY_NEW_PASSWORD, NewPasswordFields, newPasswordSchema } from './NewPasswordFields';

const schema = newPasswordSchema.safeExtend({ current_password: credentialRules.currentPassword });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useZodForm(schema, { current_password: '', ...EMPTY_NEW_PASSWORD });

  return (
    <FormScreen
      title={t('accounts.change.title')}
      form={form}
      onSubmit={({ current_password, password }) =>
        changePassword.mutateAsync({ current_password, new_password: password })
      }
      successMessage={t('accounts.change.saved')}
    >
      <FormIntro icon={KeyRound} message={t('accounts.change.hint')} />
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('accounts.currentPassword')}
      />
      <NewPasswordFields control={form.control} />
    </FormScreen>
  );
}
