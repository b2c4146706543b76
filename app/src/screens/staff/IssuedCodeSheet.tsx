import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Share from 'lucide-react-native/icons/share-2';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, BottomSheet, Button, Card, EmptyState, ScrollBody, Text } from '../../components';
import { useProfile } from '../../hooks/profile';
import { translateError } from '../../i18n';
import { buildActivationLink, type Activation } from '../../services/activationLink';
import type { Schemas } from '../../services/api/types';
import { useAdapters } from '../../services/device/AdaptersContext';
import { isolateLtr, useFormat } from '../../utils';

function CodeButtons({ email, code }: Activation) {
  const { t } = useTranslation();
  const { clipboard, links } = useAdapters();
  const { school } = useProfile();
  const copy = useMutation({ mutationFn: () => clipboard.copyText(code), networkMode: 'always' });
  const link = buildActivationLink({ email, code });
  const message = t('staff.code.shareMessage', { school: school.name, email, code, link });
  const share = useMutation({ mutationFn: () => links.share(message), networkMode: 'always' });
  const error = copy.error ?? share.error;

  return (
    <>
      {error && <Banner tone="danger" message={translateError(error)} />}
      <View className="flex-row gap-3">
        <Button
          icon={Share}
          label={t('common.actions.share')}
          onPress={share.mutate}
          className="flex-1"
        />
        <Button
          variant="secondary"
          icon={copy.isSuccess ? Check : Copy}
          label={t(copy.isSuccess ? 'auth.copied' : 'staff.code.copy')}
          onPress={copy.mutate}
          className="flex-1"
        />
      </View>
    </>
  );
}

interface IssuedCodeSheetProps {
  issuedCode: Schemas['IssuedCode'];
  fullName: string;
  email: string;
  onClose: () => void;
}

export function IssuedCodeSheet({ issuedCode, fullName, email, onClose }: IssuedCodeSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { code, expires_at, is_mailed } = issuedCode;
  const values = { email: isolateLtr(email), time: formatDateTime(expires_at) };

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('staff.code.title')}
      subtitle={fullName}
      footer={
        code ? (
          <CodeButtons email={email} code={code} />
        ) : (
          <Button label={t('common.actions.done')} onPress={onClose} />
        )
      }
    >
      <ScrollBody>
        {code ? (
          <>
            <Card tone="accent" className="gap-1">
              <Text variant="display" tone="accent" align="center" selectable>
                {isolateLtr(code)}
              </Text>
              <Text variant="caption" tone="muted" align="center">
                {t('staff.code.shownOnce', values)}
              </Text>
            </Card>
            <Text tone="muted">{t('staff.code.instruction')}</Text>
            <Banner
              tone={is_mailed ? 'success' : 'warning'}
              icon={is_mailed ? MailCheck : MailX}
              message={t(is_mailed ? 'staff.code.mailed' : 'staff.code.notMailed', values)}
            />
          </>
        ) : (
          <EmptyState
            icon={EyeOff}
            tone={is_mailed ? 'accent' : 'warning'}
            title={t('staff.code.privateTitle')}
            message={t(
              is_mailed ? 'staff.code.privateMailed' : 'staff.code.privateNotMailed',
              values,
            )}
          />
        )}
      </ScrollBody>
    </BottomSheet>
  );
}
