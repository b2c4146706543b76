import { Camera as ExpoCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Linking, StyleSheet } from 'react-native';

export interface CameraPermission {
  granted: boolean;
  canAskAgain: boolean;
}

export interface CapturedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Resolves with an upright, full-size temporary file. Call only after `onReady`. */
  capturePhoto: () => Promise<CapturedPhoto>;
}

export interface PreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. Without it, no codes are scanned. */
  onCodeScanned?: (text: string) => void;
  onReady?: () => void;
  /** The camera could not start. */
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  openSettings: () => Promise<void>;
  /** Fills its parent with the back camera's image while mounted. */
  Preview: ComponentType<PreviewProps>;
}

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function SystemPreview({ ref, isTorchOn, onCodeScanned, onReady, onError }: PreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('capturePhoto was called on an unmounted preview');
      return photo;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  getPermission: ExpoCamera.getCameraPermissionsAsync,
  requestPermission: ExpoCamera.requestCameraPermissionsAsync,
  openSettings: () => Linking.openSettings(),
  Preview: SystemPreview,
};
