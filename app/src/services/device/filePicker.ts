import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { UploadFile } from '../api/types';

export interface PickedFile {
  name: string;
  /** Undefined when the file's provider does not report it. */
  byteCount?: number;
  content: UploadFile;
  /** Deletes the app's copy of the file. */
  deleteCopy: () => void;
}

export interface FilePicker {
  /** Opens the system's file browser. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}

export const filePicker: FilePicker = {
  async pickFile() {
    // No type filter: messaging apps and drives label spreadsheets with many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const { uri, name, size } = assets[0];
    return {
      name,
      byteCount: size,
      content: { uri, name, type: 'application/octet-stream' },
      deleteCopy() {
        const copy = new File(uri);
        if (copy.exists) copy.delete();
      },
    };
  },
};
