import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, FormScreen, Text, TextField, useZodForm } from '../../components';
import { useActivateAccount } from '../../hooks/accounts';
import { useSignIn } from '../../hooks/auth';
import { i18n } from '../../i18n';
import type { Activation } from '../../services/activationLink';
import type { Schemas } from '../../services/api/types';
import { fieldRules } from '../../utils';
import { credentialRules } from '../auth/credentialRules';
import { useContinueSignIn } from '../auth/useContinueSignIn';
import { EMPTY_NEW_PASSWORD, NewPasswordFields, newPasswordSchema } from './NewPasswordFields';

const schema = newPasswordSchema.safeExtend({
  email: fieldRules.email,
  code: credentialRules.oneTimeCode(() => i18n.t('accounts.activate.invalidCode')),
});

export function ActivateAccountScreen({ route }: StaticScreenProps<Activation>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activateAccount = useActivateAccount();
  const signIn = useSignIn();
  const continueSignIn = useContinueSignIn();
  const form = useZodForm(schema, { ...route.params, ...EMPTY_NEW_PASSWORD });
  const { control } = form;

  async function activateAndSignIn({ email, code, password }: z.output<typeof schema>) {
    await activateAccount.mutateAsync({ email, code, password });
    // The code is spent, so a failure from here on belongs to the sign-in screen.
    return signIn.mutateAsync({ email, password }).catch(() => null);
  }

  function leaveScreen(response: Schemas['SignInResponse'] | null) {
    navigation.dispatch(StackActions.popToTop());
    if (response) continueSignIn(response);
  }

  return (
    <FormScreen
      title={t('accounts.activate.title')}
      form={form}
      onSubmit={activateAndSignIn}
      onSaved={leaveScreen}
      submitLabel={t('accounts.activate.submit')}
      successMessage={t('accounts.activate.saved')}
      canSubmitOffline
    >
      <Text tone="muted">{t('accounts.activate.instruction')}</Text>
      <EmailField
        control={control}
        name="email"
        label={t('common.labels.email')}
        autoComplete="username"
      />
      <TextField
        control={control}
        name="code"
        label={t('accounts.activate.code')}
        icon={KeyRound}
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        isLtr
      />
      <NewPasswordFields control={control} />
    </FormScreen>
  );
}
