import { Directory, File, Paths } from 'expo-file-system';

import type { UploadFile } from '../api/types';

/** The files of queued uploads, by media key. Unlike the cache, the system never purges them. */
export interface UploadFiles {
  saveFile: (key: string, sourceUri: string) => Promise<void>;
  getUri: (key: string) => string;
  /** Resolves with `null` if the file is gone. */
  openFile: (key: string) => Promise<UploadFile | null>;
  deleteFile: (key: string) => void;
}

// Resolved on each use: iOS moves the documents directory when the app is updated.
const getDirectory = () => new Directory(Paths.document, 'uploads');
const getFile = (key: string) => new File(getDirectory(), key);

export const uploadFiles: UploadFiles = {
  async saveFile(key, sourceUri) {
    getDirectory().create({ idempotent: true });
    await new File(sourceUri).copy(getFile(key));
  },

  getUri: (key) => getFile(key).uri,

  async openFile(key) {
    const { exists, uri } = getFile(key);
    return exists ? { uri, name: key, type: 'application/octet-stream' } : null;
  },

  deleteFile(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
