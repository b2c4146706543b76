import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components';
import type { Schemas } from '../../services/api/types';
import { startSession } from '../../store/session';
import { RecoveryCodeList } from './RecoveryCodeList';

export function RecoveryCodesScreen({ route }: StaticScreenProps<Schemas['MfaVerifyResponse']>) {
  const { recovery_codes: codes, ...tokens } = route.params;
  const { t } = useTranslation();

  return (
    <Screen
      title={t('auth.recoveryCodes.title')}
      subtitle={t('auth.recoveryCodes.subtitle')}
      footer={
        <Button label={t('auth.recoveryCodes.continue')} onPress={() => startSession(tokens)} />
      }
    >
      <RecoveryCodeList codes={codes} />
    </Screen>
  );
}
