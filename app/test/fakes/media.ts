import type { PhotoPicker } from '../../src/services/device/photoPicker';
import type { UploadFiles } from '../../src/services/device/uploadFiles';

export function createFakePhotoPicker() {
  const pickPhoto: PhotoPicker['pickPhoto'] = async () => ({
    status: 'picked',
    uri: 'file:///photo.jpg',
  });
  return { pickPhoto: jest.fn(pickPhoto), openSettings: jest.fn(async () => {}) };
}

export function createFakeUploadFiles(): UploadFiles & { keys: Set<string> } {
  const keys = new Set<string>();
  return {
    keys,
    saveFile: async (key) => void keys.add(key),
    getUri: (key) => `file:///uploads/${key}`,
    openFile: async (key) => (keys.has(key) ? new Blob(['content']) : null),
    deleteFile: (key) => void keys.delete(key),
  };
}
