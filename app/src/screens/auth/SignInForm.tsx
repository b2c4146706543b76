import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Banner,
  Button,
  EmailField,
  PasswordField,
  useIsOnline,
  useZodForm,
} from '../../components';
import { useSignIn } from '../../hooks/auth';
import { translateError } from '../../i18n';
import { useSessionStore } from '../../store/session';
import { fieldRules } from '../../utils';
import { credentialRules } from './credentialRules';
import { useContinueSignIn } from './useContinueSignIn';

const signInSchema = z.object({
  email: fieldRules.email,
  password: credentialRules.currentPassword,
});

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const endReason = useSessionStore((state) => state.endReason);
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const signIn = useSignIn();
  const failure = signIn.isIdle && endReason ? { code: endReason } : signIn.error;
  const continueSignIn = useContinueSignIn();

  const submitForm = form.handleSubmit((values) =>
    signIn.mutate(values, { onSuccess: continueSignIn }),
  );

  return (
    <View className="gap-4">
      <EmailField
        control={form.control}
        name="email"
        label={t('common.labels.email')}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        variant="link"
        label={t('accounts.forgot.link')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        className="-my-2 self-start"
      />
      {!isOnline && <Banner tone="warning" icon={CloudOff} message={t('common.errors.network')} />}
      {isOnline && failure && <Banner tone="danger" message={translateError(failure)} />}
      <Button
        label={t(failure?.code === 'timeout' ? 'common.actions.retry' : 'auth.signIn')}
        onPress={submitForm}
        isLoading={signIn.isPending}
        className="mt-2"
      />
    </View>
  );
}
