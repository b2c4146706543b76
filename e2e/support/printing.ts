import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH, ROOT_DIRECTORY } from '../../dev/scripts/paths';
import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots', 'print');

async function openDocument(phone: Phone, html: string) {
  const page = await phone.page.context().newPage();
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}

/** Makes the fake printer return a real PDF file, as a phone does. Call before `launch`. */
export async function enablePdfFiles(phone: Phone): Promise<void> {
  await phone.page.exposeFunction('renderPdf', async (html: string) => {
    const page = await openDocument(phone, html);
    const pdf = await page.pdf({ preferCSSPageSize: true });
    await page.close();
    return pdf.toString('base64');
  });
}

/**
 * Presses Save as PDF in the open print sheet, then renders the job with Chromium to
 * `screenshots/print/<name>.<language>.pdf`, with one PNG beside it for each page.
 */
export async function capturePdf(phone: Phone, name: string) {
  await phone.page.evaluate(() => delete window.automation?.printJob);
  await phone.getButton(phone.t('common.actions.savePdf')).click();
  const jobHandle = await phone.page.waitForFunction(() => window.automation?.printJob);
  const job = (await jobHandle.jsonValue())!;

  const page = await openDocument(phone, job.html);
  const stem = `${name}.${await page.locator('html').getAttribute('lang')}`;
  const pdfPath = path.join(OUTPUT_DIRECTORY, `${stem}.pdf`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const pdf = await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  const text = await page.locator('body').innerText();
  await page.close();

  const renderOptions = [
    '--output',
    OUTPUT_DIRECTORY,
    '--prefix',
    `${stem}.`,
    '--format',
    'png',
    '--scale',
    '1.5',
    '--linear',
  ];
  await promisify(execFile)(PYTHON_PATH, [
    '-m',
    'pypdfium2_cli',
    'render',
    pdfPath,
    ...renderOptions,
  ]);
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
  return { fileName: job.fileName, text, pageCount, pdfPath };
}
