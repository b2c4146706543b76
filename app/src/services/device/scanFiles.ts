import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Size } from '../omr';

export interface ScanFiles {
  /** Consumes the photo at `uri`. The returned JPEG file lasts until the next call. */
  resizePhoto: (
    uri: string,
    size: Size,
    quality: number,
  ) => Promise<{ uri: string; bytes: Uint8Array }>;
}

export const scanFiles: ScanFiles = {
  async resizePhoto(uri, size, quality) {
    const context = ImageManipulator.manipulate(uri).resize(size);
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    // A full-size bitmap per sheet would otherwise wait for the garbage collector.
    context.release();
    image.release();
    new File(uri).delete();

    const file = new File(Paths.cache, 'answer-sheet.jpg');
    if (file.exists) file.delete();
    await new File(saved.uri).move(file);
    return { uri: file.uri, bytes: await file.bytes() };
  },
};
