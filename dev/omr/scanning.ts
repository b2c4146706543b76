import sharp from 'sharp';

import { getScanSize, SCAN_JPEG_QUALITY } from '../../app/src/services/omr';

/** Does what expo-image-manipulator does in the app: applies the EXIF orientation and resizes. */
export async function resizePhoto(photo: Buffer): Promise<Buffer> {
  const image = sharp(photo).autoOrient();
  const { width, height } = getScanSize((await image.metadata()).autoOrient);
  return image
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .toColorspace('srgb')
    .jpeg({ quality: SCAN_JPEG_QUALITY * 100 })
    .toBuffer();
}
