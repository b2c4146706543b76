import type { StaticScreenProps } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Screen, ScrollBody, Text } from '../../components';
import type { Schemas } from '../../services/api/types';
import { startSession } from '../../store/session';
import { isolateLtr } from '../../utils';
import { useCopyText } from './useCopyText';

export function RecoveryCodesScreen({ route }: StaticScreenProps<Schemas['MfaVerifyResponse']>) {
  const { recovery_codes: codes, ...tokens } = route.params;
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <Screen
      title={t('auth.recoveryCodes.title')}
      subtitle={t('auth.recoveryCodes.subtitle')}
      footer={
        <Button label={t('auth.recoveryCodes.continue')} onPress={() => startSession(tokens)} />
      }
    >
      <ScrollBody>
        <Banner
          tone="warning"
          title={t('auth.recoveryCodes.shownOnce')}
          message={t('auth.recoveryCodes.instruction')}
        />
        <Card className="gap-3">
          {codes.map((code) => (
            <Text key={code} variant="heading" align="center" selectable>
              {isolateLtr(code)}
            </Text>
          ))}
        </Card>
        <Button
          variant="secondary"
          icon={Copy}
          label={t('auth.recoveryCodes.copy')}
          onPress={() => copyText(codes.join('\n'))}
        />
      </ScrollBody>
    </Screen>
  );
}
