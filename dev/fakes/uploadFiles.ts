import type { UploadFiles } from '../../app/src/services/device/uploadFiles';

const getRequestPath = (key: string) => `/uploads/${key}`;
const openCache = () => caches.open('uploads');
const objectUrlsByKey = new Map<string, string>();

/** Keeps the files in the browser's Cache Storage. Previews last until the page reloads. */
export const uploadFiles: UploadFiles = {
  async saveFile(key, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(getRequestPath(key), new Response(blob));
    objectUrlsByKey.set(key, sourceUri);
  },

  getUri: (key) => objectUrlsByKey.get(key) ?? '',

  async openFile(key) {
    const response = await (await openCache()).match(getRequestPath(key));
    return response ? response.blob() : null;
  },

  deleteFile: (key) => void openCache().then((cache) => cache.delete(getRequestPath(key))),
};
