import type { PhotoPicker } from '../../app/src/services/device/photoPicker';

/** Both sources open the browser's file dialog, unless a test denies the camera. */
export const photoPicker: PhotoPicker = {
  pickPhoto: ({ source }) =>
    new Promise((resolve) => {
      if (source === 'camera' && window.automation?.isCameraDenied) {
        return resolve({ status: 'denied' });
      }
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' },
        );
      };
      input.click();
    }),

  openSettings: async () => {},
};
