import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BottomPaddingContext, EmptyState, IconButton, Screen } from '../../components';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useAdapters } from '../../services/device/AdaptersContext';
import type { PreviewProps } from '../../services/device/camera';
import { useAppLockStore } from '../../store/appLock';
import { applyAlpha, colors } from '../../theme';

interface CameraScreenProps extends Pick<PreviewProps, 'ref' | 'onCodeScanned' | 'onReady'> {
  title: string;
  subtitle?: string;
  /** Why the camera is needed; shown when the permission is denied. */
  deniedMessage: string;
  /** Header buttons beside the torch. */
  actions?: ReactNode;
  /** A guide drawn over the live preview, between the header and the panel. */
  children?: ReactNode;
  /** Controls on a raised panel at the bottom, also shown without a camera. */
  panel: ReactNode;
}

function Panel({ children }: { children: ReactNode }) {
  const paddingBottom = useContext(BottomPaddingContext);
  return (
    <View className="-mx-4 shrink overflow-hidden rounded-t-hero border-t border-line bg-raised">
      <ScrollView contentContainerStyle={{ gap: 12, padding: 16, paddingBottom }} bounces={false}>
        {children}
      </ScrollView>
    </View>
  );
}

/** A full-screen camera with a torch. It runs only while the screen is visible and unlocked. */
export function CameraScreen(props: CameraScreenProps) {
  const { title, subtitle, deniedMessage, actions, children, panel, ...previewProps } = props;
  const { t } = useTranslation();
  const { Preview } = useAdapters().camera;
  const { isGranted, isDenied, openSettings } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useAppLockStore((state) => state.isLocked);
  const isLive = isGranted && !hasFailed && isFocused && isAppActive && !isLocked;

  const background = isLive && (
    <View className="absolute inset-0 bg-inverse">
      <Preview {...previewProps} isTorchOn={isTorchOn} onError={() => setHasFailed(true)} />
      <LinearGradient
        colors={[colors.inverse, applyAlpha(colors.inverse, 0)]}
        locations={[0.35, 1]}
        style={{ height: 190 }}
      />
    </View>
  );
  const torchButton = isLive && (
    <IconButton
      icon={Flashlight}
      label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
      variant={isTorchOn ? 'primary' : 'secondary'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const problem = isDenied
    ? {
        title: t('camera.deniedTitle'),
        message: deniedMessage,
        action: { label: t('common.actions.openSettings'), onPress: openSettings },
      }
    : {
        title: t('camera.failedTitle'),
        message: t('camera.failedMessage'),
        action: { label: t('common.actions.retry'), onPress: () => setHasFailed(false) },
      };

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      background={background}
      actions={
        <>
          {actions}
          {torchButton}
        </>
      }
    >
      <View className="flex-1 overflow-hidden">
        {isLive && children}
        {(isDenied || hasFailed) && (
          <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
            <EmptyState icon={CameraOff} tone="warning" {...problem} />
          </ScrollView>
        )}
      </View>
      <Panel>{panel}</Panel>
    </Screen>
  );
}
