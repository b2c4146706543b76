import { Asset } from 'expo-asset';

import type { Printer } from '../../app/src/services/device/printer';
import type { PrintJob } from '../../app/src/services/print';

function convertToBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** The browser's dialog both prints and saves as PDF. An automated run records the job instead. */
async function openPrintDialog(job: PrintJob): Promise<string | null> {
  if (window.automation) {
    window.automation.printJob = job;
    const base64 = await window.renderPdf?.(job.html);
    return base64 ? `data:application/pdf;base64,${base64}` : null;
  }
  const frame = document.body.appendChild(document.createElement('iframe'));
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => Object.assign(frame, { srcdoc: job.html, onload: resolve }));
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
  return null;
}

export const printer: Printer = {
  async readAsset(assetModule) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    return convertToBase64(await response.blob());
  },
  print: openPrintDialog,
  sharePdf: openPrintDialog,
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
