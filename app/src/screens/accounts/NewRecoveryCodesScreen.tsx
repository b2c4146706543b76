import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormScreen, PasswordField, Screen, useZodForm } from '../../components';
import { useRegenerateRecoveryCodes } from '../../hooks/accounts';
import { credentialRules } from '../auth/credentialRules';
import { RecoveryCodeList } from '../auth/RecoveryCodeList';
import { FormIntro } from './FormIntro';

const schema = z.object({ current_password: credentialRules.currentPassword });

export function NewRecoveryCodesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const regenerateCodes = useRegenerateRecoveryCodes();
  const form = useZodForm(schema, { current_password: '' });
  const [codes, setCodes] = useState<string[]>();
  const title = t('auth.recoveryCodes.title');

  if (codes) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('auth.recoveryCodes.continue')} onPress={navigation.goBack} />}
      >
        <RecoveryCodeList codes={codes} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={regenerateCodes.mutateAsync}
      onSaved={({ recovery_codes }) => setCodes(recovery_codes)}
      submitLabel={t('accounts.recovery.submit')}
      successMessage={t('accounts.recovery.created')}
    >
      <FormIntro icon={LifeBuoy} message={t('accounts.recovery.instruction')} />
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('accounts.currentPassword')}
      />
    </FormScreen>
  );
}
