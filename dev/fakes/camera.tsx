import decodeQrCode from 'jsqr';
import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { create } from 'zustand';

import type { Camera, PreviewProps } from '../../app/src/services/device/camera';

const SCAN_INTERVAL_MS = 200;

/** The URL of the image in front of the fake camera. */
const useImageUrl = create<string | null>(() => null);

window.addEventListener('camera-image', (event) =>
  useImageUrl.setState((event as CustomEvent<string | null>).detail, true),
);

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  return image;
}

function readQrCode(image: HTMLImageElement): string | undefined {
  const { naturalWidth: width, naturalHeight: height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data;
}

/** Adds a file input to the document's body, since the screen's content covers the preview. */
function mountImageChooser(): () => void {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  input.ariaLabel = 'Image in front of the camera';
  input.style.cssText = 'position: fixed; top: 80px; left: calc(50% - 110px); color: white';
  input.onchange = () => {
    const file = input.files?.[0];
    useImageUrl.setState(file ? URL.createObjectURL(file) : null, true);
  };
  document.body.append(input);
  return () => input.remove();
}

function ImagePreview({ ref, onCodeScanned, onReady }: PreviewProps) {
  const url = useImageUrl();
  const [loadedImage, setLoadedImage] = useState<HTMLImageElement>();
  const image = loadedImage?.src === url ? loadedImage : undefined;
  const isScanning = onCodeScanned !== undefined;
  const code = useMemo(
    () => (image && isScanning ? readQrCode(image) : undefined),
    [image, isScanning],
  );

  useEffect(() => (window.automation ? undefined : mountImageChooser()), []);
  useEffect(() => onReady?.(), [onReady]);

  useEffect(() => {
    if (!code || !onCodeScanned) return undefined;
    const timer = setInterval(() => onCodeScanned(code), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [code, onCodeScanned]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!url) throw new Error('No image is in front of the fake camera');
      const { naturalWidth, naturalHeight } = await loadImage(url);
      return { uri: url, width: naturalWidth, height: naturalHeight };
    },
  }));

  return (
    url && (
      <img
        src={url}
        alt=""
        onLoad={({ currentTarget }) => void loadImage(currentTarget.src).then(setLoadedImage)}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      />
    )
  );
}

const getPermission = async () => ({
  granted: !window.automation?.isCameraDenied,
  canAskAgain: false,
});

/** Captures the file that the user chooses, or the URL in a "camera-image" event on `window`. */
export const camera: Camera = {
  getPermission,
  requestPermission: getPermission,
  openSettings: async () => {
    if (window.automation) window.automation.isCameraDenied = false;
  },
  Preview: ImagePreview,
};
