import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

export interface PhotoRequest {
  source: 'camera' | 'library';
  /** A portrait is cropped to a square by the user. */
  kind: 'portrait' | 'image';
}

export type PhotoResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Resolves with a temporary JPEG, no larger than the server stores it. */
  pickPhoto: (request: PhotoRequest) => Promise<PhotoResult>;
  openSettings: () => Promise<void>;
}

const MAX_SIDE_BY_KIND = { portrait: 640, image: 2400 };
const IOS_DISMISSAL_MS = 700;

/**
 * On iOS the picker resolves while it is still closing and reports no end of the animation.
 * A sheet that closes before then stays presented and blocks the screen.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}

/** Also converts HEIC, which the server does not read. */
async function saveAsJpeg({ uri, width, height }: ImagePickerAsset, maxSide: number) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxSide) {
    context.resize(width > height ? { width: maxSide } : { height: maxSide });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto({ source, kind }) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ allowsEditing: kind === 'portrait', aspect: [1, 1] });
    if (!assets?.[0]) return { status: 'cancelled' };
    const [{ uri }] = await Promise.all([
      saveAsJpeg(assets[0], MAX_SIDE_BY_KIND[kind]),
      waitForDismissal(),
    ]);
    return { status: 'picked', uri };
  },

  openSettings: () => Linking.openSettings(),
};
