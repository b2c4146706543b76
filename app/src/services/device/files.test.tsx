import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { files } from '../../../test/fakes/expoFileSystem';
import type { PrintJob } from '../print';
import { filePicker } from './filePicker';
import { printer } from './printer';
import { uploadFiles } from './uploadFiles';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  files.clear();
  jest.resetAllMocks();
});

describe('printer', () => {
  const job: PrintJob = {
    html: '<p>Roll</p>',
    fileName: 'Roll.pdf',
    orientation: 'portrait',
    marginMm: 25.4,
  };

  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async () => {
      files.set('file:///cache/Print/1.pdf', CONTENT);
      return { uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 };
    });
  });

  test.each([
    ['portrait', 595, 842],
    ['landscape', 842, 595],
  ] as const)('renders a %s page as A4', async (orientation, width, height) => {
    await printer.print({ ...job, orientation });

    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
  });

  test('passes margins in points and ignores the system font size', async () => {
    await printer.print(job);

    const margin = expect.closeTo(72);
    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        textZoom: 100,
      }),
    );
  });

  test('prints the rendered file', async () => {
    const uri = await printer.print(job);

    expect(printAsync).toHaveBeenCalledWith({ uri, orientation: 'portrait' });
    expect(files.get(String(uri))).toBe(CONTENT);
  });

  test('a cancelled print dialog is not an error', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.print(job)).resolves.toBe('file:///cache/exports/Dawam.pdf');
  });

  test('a failed print job rejects', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    jest.mocked(printAsync).mockRejectedValue(error);

    await expect(printer.print(job)).rejects.toBe(error);
  });

  test("shares a PDF under the job's file name", async () => {
    await printer.sharePdf(job);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Roll.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('shares downloaded bytes with their MIME type', async () => {
    await printer.shareFile({ fileName: 'Roll.csv', mimeType: 'text/csv', bytes: CONTENT });

    const uri = 'file:///cache/exports/Roll.csv';
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
    expect(files.get(uri)).toBe(CONTENT);
  });

  test('keeps only the latest export', async () => {
    await printer.sharePdf(job);
    await printer.sharePdf({ ...job, fileName: 'Covers.pdf' });

    expect([...files.keys()]).toEqual(['file:///cache/exports/Covers.pdf']);
  });

  test('reads a bundled asset from its local copy as base64', async () => {
    files.set('file:///cache/font.ttf', CONTENT);
    const downloadAsync = async () => ({ uri: 'font', localUri: 'file:///cache/font.ttf' });
    jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync } as Asset);

    expect(await printer.readAsset(1)).toBe('AQID');
  });
});

describe('filePicker', () => {
  const uri = 'file:///cache/DocumentPicker/1.xlsx';

  beforeEach(() => {
    files.set(uri, CONTENT);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'الطلاب.xlsx', size: 3, lastModified: 0 }],
    });
  });

  test('returns a multipart part with the type that Android requires', async () => {
    expect(await filePicker.pickFile()).toMatchObject({
      byteCount: 3,
      content: { uri, name: 'الطلاب.xlsx', type: 'application/octet-stream' },
    });
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  test('deleting the copy is idempotent', async () => {
    const file = await filePicker.pickFile();

    file?.deleteCopy();
    file?.deleteCopy();

    expect(files.size).toBe(0);
  });
});

describe('uploadFiles', () => {
  beforeEach(async () => {
    files.set('file:///cache/photo.jpg', CONTENT);
    await uploadFiles.saveFile('key-1', 'file:///cache/photo.jpg');
  });

  test('a saved file outlasts the cache', async () => {
    files.delete('file:///cache/photo.jpg');

    expect(await uploadFiles.openFile('key-1')).toEqual({
      uri: 'file:///documents/uploads/key-1',
      name: 'key-1',
      type: 'application/octet-stream',
    });
  });

  test('a deleted file opens as null', async () => {
    uploadFiles.deleteFile('key-1');

    expect(await uploadFiles.openFile('key-1')).toBeNull();
  });

  test('deleting a missing file does not throw', () => {
    expect(() => uploadFiles.deleteFile('key-2')).not.toThrow();
  });
});
