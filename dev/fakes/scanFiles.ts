import type { ScanFiles } from '../../app/src/services/device/scanFiles';

export const scanFiles: ScanFiles = {
  async resizePhoto(uri, { width, height }, quality) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(jpeg), bytes: new Uint8Array(await jpeg.arrayBuffer()) };
  },
};
