import type { Phone } from './Phone';

/** Puts a PNG or JPEG in front of the fake camera, or with `null` takes it away. */
export async function setCameraImage(phone: Phone, image: Buffer | null): Promise<void> {
  await phone.page.evaluate(async (base64) => {
    const response = base64 && (await fetch(`data:image/png;base64,${base64}`));
    const detail = response ? URL.createObjectURL(await response.blob()) : null;
    window.dispatchEvent(new CustomEvent('camera-image', { detail }));
  }, image?.toString('base64'));
}

/** Call before opening a camera screen. */
export async function denyCamera(phone: Phone): Promise<void> {
  await phone.page.evaluate(() => {
    window.automation!.isCameraDenied = true;
  });
}
