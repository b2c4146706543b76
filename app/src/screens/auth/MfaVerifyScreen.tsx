import type { StaticScreenProps } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Screen, ScrollBody, Text } from '../../components';
import { startSession } from '../../store/session';
import { MfaCodeField } from './MfaCodeField';
import { useMfaCodeForm, type MfaCodeKind } from './useMfaCodeForm';

export function MfaVerifyScreen({ route }: StaticScreenProps<{ mfaToken: string }>) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<MfaCodeKind>('totp');
  const codeForm = useMfaCodeForm(kind, route.params.mfaToken, startSession);
  const otherKind = kind === 'totp' ? 'recovery' : 'totp';

  function switchKind() {
    codeForm.form.reset();
    setKind(otherKind);
  }

  return (
    <Screen
      title={t('auth.mfa.title')}
      footer={
        <Button
          label={t('auth.mfa.verify')}
          onPress={codeForm.submitCode}
          isLoading={codeForm.isPending}
        />
      }
    >
      <ScrollBody>
        <View className="items-center gap-3 px-4 py-4">
          <Avatar icon={ShieldCheck} size={72} />
          <Text tone="muted" align="center">
            {t(`auth.mfa.${kind}.instruction`)}
          </Text>
        </View>
        <MfaCodeField key={kind} codeForm={codeForm} autoFocus />
        <Button
          variant="link"
          label={t(`auth.mfa.${otherKind}.use`)}
          onPress={switchKind}
          className="self-start"
        />
      </ScrollBody>
    </Screen>
  );
}
