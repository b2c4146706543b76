import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { PreviewProps } from '../../src/services/device/camera';

/** Scan with `fireEvent(screen.getByTestId('camera-preview'), 'codeScanned', text)`. */
export function createFakeCamera() {
  const capturePhoto = jest.fn(async () => ({
    uri: 'file:///capture.jpg',
    width: 3000,
    height: 4000,
  }));

  function FakePreview({ ref, ...props }: PreviewProps) {
    const { onReady } = props;
    useImperativeHandle(ref, () => ({ capturePhoto }));
    useEffect(() => onReady?.(), [onReady]);
    return <View testID="camera-preview" {...props} />;
  }

  return {
    getPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    requestPermission: jest.fn(async () => ({ granted: true, canAskAgain: true })),
    openSettings: jest.fn(async () => {}),
    Preview: FakePreview,
    capturePhoto,
  };
}
