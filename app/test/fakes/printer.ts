import type { SharedFile } from '../../src/services/device/printer';
import type { PrintJob } from '../../src/services/print';

export function createFakePrinter() {
  return {
    readAsset: async () => 'Zm9udA==',
    print: jest.fn(async (_job: PrintJob) => 'file:///export.pdf'),
    sharePdf: jest.fn(async (_job: PrintJob) => 'file:///export.pdf'),
    shareFile: jest.fn(async (_file: SharedFile) => {}),
  };
}
