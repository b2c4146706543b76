import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailQuestion from 'lucide-react-native/icons/mail-question-mark';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, EmailField, FormScreen, Text, useZodForm } from '../../components';
import { useRequestPasswordCode } from '../../hooks/accounts';
import { fieldRules } from '../../utils';
import { FormIntro } from './FormIntro';

const schema = z.object({ email: fieldRules.email });

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestPasswordCode();
  const form = useZodForm(schema, route.params);

  function openActivation() {
    const email = form.getValues('email');
    // The email moves on to the next screen, so leaving this one later discards nothing.
    form.reset({ email });
    navigation.navigate('ActivateAccount', { email, code: '' });
  }

  return (
    <FormScreen
      title={t('accounts.forgot.title')}
      form={form}
      onSubmit={requestCode.mutateAsync}
      onSaved={openActivation}
      submitLabel={t('accounts.forgot.submit')}
      successMessage={t('accounts.forgot.sent')}
      canSubmitOffline
    >
      <FormIntro icon={MailQuestion} message={t('accounts.forgot.instruction')} />
      <EmailField
        control={form.control}
        name="email"
        label={t('common.labels.email')}
        autoComplete="username"
      />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t('accounts.forgot.haveCode')}
        onPress={openActivation}
        className="mt-2"
      />
      <Text variant="caption" tone="muted" align="center">
        {t('accounts.forgot.noMail')}
      </Text>
    </FormScreen>
  );
}
