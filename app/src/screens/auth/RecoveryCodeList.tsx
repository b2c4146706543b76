import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ScrollBody, Text } from '../../components';
import { isolateLtr } from '../../utils';
import { useCopyText } from './useCopyText';

export function RecoveryCodeList({ codes }: { codes: string[] }) {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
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
  );
}
