import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { files } from '../../../test/fakes/expoFileSystem';
import { camera, type CameraHandle } from './camera';
import { photoPicker, type PhotoRequest } from './photoPicker';
import { scanFiles } from './scanFiles';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 });
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);
const JPEG_URI = 'file:///cache/ImageManipulator/1.jpg';

const image = {
  saveAsync: jest.fn(async () => {
    files.set(JPEG_URI, JPEG_BYTES);
    return { uri: JPEG_URI };
  }),
  release: jest.fn(),
};
const context = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => image,
  release: jest.fn(),
};

beforeEach(() => {
  files.clear();
  jest.clearAllMocks();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
});

describe('photoPicker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function pickPhoto(request: PhotoRequest) {
    const result = photoPicker.pickPhoto(request);
    await jest.runAllTimersAsync();
    return result;
  }

  function mockPickedImage(width: number, height: number) {
    const assets = [{ uri: 'file:///cache/1.heic', width, height }];
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  }

  function mockCameraPermission(granted: boolean) {
    (ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  }

  test.each([
    ['portrait', 3000, 3000, { height: 640 }],
    ['image', 4000, 3000, { width: 2400 }],
    ['image', 3000, 4000, { height: 2400 }],
  ] as const)('limits the longer side: %s, %i × %i', async (kind, width, height, expected) => {
    mockPickedImage(width, height);

    await pickPhoto({ source: 'library', kind });

    expect(context.resize).toHaveBeenCalledWith(expected);
  });

  test('converts a small image to JPEG without enlarging it', async () => {
    mockPickedImage(800, 600);

    const result = await pickPhoto({ source: 'library', kind: 'image' });

    expect(result).toEqual({ status: 'picked', uri: JPEG_URI });
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(context.resize).not.toHaveBeenCalled();
  });

  test.each([
    ['portrait', true],
    ['image', false],
  ] as const)('for kind %s, allowsEditing is %s', async (kind, allowsEditing) => {
    mockPickedImage(800, 600);

    await pickPhoto({ source: 'library', kind });

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsEditing }),
    );
  });

  test('on iOS only, stays pending while the picker closes', async () => {
    mockPickedImage(800, 600);
    const onResolved = jest.fn();

    void photoPicker.pickPhoto({ source: 'library', kind: 'image' }).then(onResolved);
    await jest.advanceTimersByTimeAsync(500);

    expect(onResolved).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  });

  test('the library needs no permission', async () => {
    mockPickedImage(800, 600);

    await pickPhoto({ source: 'library', kind: 'image' });

    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a denied permission does not launch the camera', async () => {
    mockCameraPermission(false);

    const result = await pickPhoto({ source: 'camera', kind: 'image' });

    expect(result).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a cancelled camera', async () => {
    mockCameraPermission(true);
    jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    const result = await pickPhoto({ source: 'camera', kind: 'image' });

    expect(result).toEqual({ status: 'cancelled' });
  });
});

describe('scanFiles', () => {
  const size = { width: 900, height: 1200 };

  function resizeNewPhoto() {
    files.set('file:///cache/photo.jpg', Uint8Array.of(1));
    return scanFiles.resizePhoto('file:///cache/photo.jpg', size, 0.8);
  }

  test('returns a JPEG of the given size and quality', async () => {
    const { bytes } = await resizeNewPhoto();

    expect(context.resize).toHaveBeenCalledWith(size);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(bytes).toBe(JPEG_BYTES);
  });

  test('keeps only the latest scan', async () => {
    await resizeNewPhoto();
    const { uri } = await resizeNewPhoto();

    expect([...files.keys()]).toEqual([uri]);
  });

  test('releases the native bitmaps', async () => {
    await resizeNewPhoto();

    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });
});

describe('camera', () => {
  const getCameraView = () => screen.UNSAFE_getByType(CameraView);

  test('tells a permission that can be asked for from a permanent denial', async () => {
    expect(await camera.getPermission()).toEqual({ granted: false, canAskAgain: true });
    expect(await camera.requestPermission()).toEqual({ granted: false, canAskAgain: false });
  });

  test('reports the text of a scanned code', () => {
    const onCodeScanned = jest.fn();
    render(<camera.Preview isTorchOn={false} onCodeScanned={onCodeScanned} onError={jest.fn()} />);

    fireEvent(getCameraView(), 'barcodeScanned', { type: 'qr', data: 'permit-code' });

    expect(onCodeScanned).toHaveBeenCalledWith('permit-code');
  });

  test('without onCodeScanned, the scanner is off', () => {
    render(<camera.Preview isTorchOn={false} onError={jest.fn()} />);

    expect(getCameraView().props.onBarcodeScanned).toBeUndefined();
  });

  test('turns on the torch of the back camera', () => {
    render(<camera.Preview isTorchOn onError={jest.fn()} />);

    expect(getCameraView().props).toMatchObject({ facing: 'back', enableTorch: true });
  });

  test('reports a camera that cannot start', () => {
    const onError = jest.fn();
    render(<camera.Preview isTorchOn={false} onError={onError} />);

    fireEvent(getCameraView(), 'mountError', { message: 'Camera in use' });

    expect(onError).toHaveBeenCalled();
  });

  test('captures a photo', async () => {
    const ref = createRef<CameraHandle>();
    render(<camera.Preview ref={ref} isTorchOn={false} onError={jest.fn()} />);

    expect(await ref.current?.capturePhoto()).toMatchObject({ uri: 'file:///cache/photo.jpg' });
  });
});
