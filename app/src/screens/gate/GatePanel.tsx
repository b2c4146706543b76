import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Text, useIsOnline } from '../../components';
import { translateError } from '../../i18n';
import { PermitResult } from './PermitResult';
import type { useGateScan } from './useGateScan';
import { VerdictBanner } from './VerdictBanner';

interface GatePanelProps {
  gate: ReturnType<typeof useGateScan>;
  onPickByName: () => void;
}

export function GatePanel({ gate, onPickByName }: GatePanelProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { scan, isRecording, resumeScanning } = gate;
  const nextButton = (
    <Button
      variant="secondary"
      icon={ScanLine}
      label={t('gate.scanNext')}
      onPress={resumeScanning}
    />
  );

  if (scan.step === 'found' && scan.permit.verdict === 'valid') {
    const errorMessage = scan.error && translateError(scan.error);
    const problem = isOnline ? errorMessage : t('gate.offlineMessage');
    return (
      <>
        <PermitResult
          permit={scan.permit}
          isRecorded={false}
          onDismiss={isRecording ? undefined : resumeScanning}
        />
        {problem ? <Banner tone="danger" message={problem} /> : null}
        <Button
          icon={DoorOpen}
          label={t('gate.recordExit')}
          isLoading={isRecording}
          disabled={!isOnline}
          onPress={() => gate.confirmExit(scan)}
        />
      </>
    );
  }
  if (scan.step === 'found' || scan.step === 'recorded') {
    return (
      <>
        <PermitResult permit={scan.permit} isRecorded={scan.step === 'recorded'} />
        {nextButton}
      </>
    );
  }
  if (!isOnline) {
    const texts = { title: t('gate.offlineTitle'), message: t('gate.offlineMessage') };
    return <VerdictBanner tone="warning" icon={CloudOff} {...texts} />;
  }
  if (scan.step === 'unrecognised') {
    const texts = { title: t('gate.unrecognised'), message: t('gate.unrecognisedMessage') };
    return (
      <>
        <VerdictBanner tone="danger" {...texts} />
        {nextButton}
      </>
    );
  }
  if (scan.step === 'failed') {
    const texts = { title: t('gate.checkFailed'), message: translateError(scan.error) };
    return (
      <>
        <VerdictBanner tone="warning" {...texts} onDismiss={resumeScanning} />
        <Button label={t('common.actions.retry')} onPress={() => gate.checkToken(scan.token)} />
      </>
    );
  }

  const isChecking = scan.step === 'checking';
  return (
    <>
      <Text variant="heading" align="center" aria-live="polite">
        {t(isChecking ? 'gate.checking' : 'gate.noSlip')}
      </Text>
      <Button
        variant="secondary"
        icon={UserSearch}
        label={t('gate.pickByName')}
        isLoading={isChecking}
        onPress={onPickByName}
      />
    </>
  );
}
