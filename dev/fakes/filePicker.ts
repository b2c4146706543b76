import type { FilePicker } from '../../app/src/services/device/filePicker';

/** Opens the browser's file dialog through a file input. */
export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, byteCount: file.size, content: file, deleteCopy() {} } : null,
        );
      };
      input.click();
    }),
};
