import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { CameraScreen } from '../camera/CameraScreen';
import { GatePanel } from './GatePanel';
import { GatePermitSheet } from './GatePermitSheet';
import { useGateScan } from './useGateScan';

export function GateScanScreen() {
  const { t } = useTranslation();
  const { getToneColor } = useTheme();
  const gate = useGateScan();
  const [isPicking, setIsPicking] = useState(false);
  const guideSize = 'permit' in gate.scan ? 140 : 220;

  return (
    <>
      <CameraScreen
        title={t('gate.title')}
        subtitle={t('gate.subtitle')}
        deniedMessage={t('gate.cameraDenied')}
        onCodeScanned={isPicking ? undefined : gate.handleCode}
        panel={<GatePanel gate={gate} onPickByName={() => setIsPicking(true)} />}
      >
        <View aria-hidden className="flex-1 items-center justify-center">
          <ScanQrCode size={guideSize} strokeWidth={0.6} color={getToneColor('success')} />
        </View>
      </CameraScreen>
      {isPicking && (
        <GatePermitSheet
          onClose={() => setIsPicking(false)}
          onSelect={(permit) => {
            setIsPicking(false);
            gate.showPermit(permit);
          }}
        />
      )}
    </>
  );
}
