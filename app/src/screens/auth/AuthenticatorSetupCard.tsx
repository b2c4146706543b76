import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button, Card, IconButton, QrCode, Text, useToast } from '../../components';
import type { Schemas } from '../../services/api/types';
import { isolateLtr } from '../../utils';
import { useCopyText } from './useCopyText';

/** Offers the secret as a QR code, a link and text, since a phone cannot scan its own screen. */
export function AuthenticatorSetupCard({ enrolment }: { enrolment: Schemas['MfaEnrolment'] }) {
  const { t } = useTranslation();
  const toast = useToast();
  const copyText = useCopyText();
  const { secret, otpauth_uri } = enrolment;

  function openAuthenticator() {
    Linking.openURL(otpauth_uri).catch(() => toast.showError(t('auth.enrol.noAuthenticator')));
  }

  return (
    <Card className="gap-3">
      <QrCode value={otpauth_uri} size={176} label={t('auth.enrol.qrLabel')} />
      <Button
        variant="secondary"
        size="small"
        icon={ExternalLink}
        label={t('auth.enrol.openAuthenticator')}
        onPress={openAuthenticator}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" tone="muted">
            {t('auth.enrol.setupKey')}
          </Text>
          <Text variant="caption" weight="semibold" selectable testID="mfa-secret">
            {isolateLtr(secret.replace(/.{4}(?=.)/g, '$& '))}
          </Text>
        </View>
        <IconButton icon={Copy} label={t('auth.enrol.copyKey')} onPress={() => copyText(secret)} />
      </View>
    </Card>
  );
}
