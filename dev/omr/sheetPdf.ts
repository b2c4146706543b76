import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import type { Language } from '../../app/src/i18n';
import {
  ANSWER_SHEET_MARGIN_MM,
  ANSWER_SHEET_STYLES,
  renderAnswerSheet,
  type AnswerSheet,
} from '../../app/src/services/omr';
import { createPrintContext, createPrintJob, html } from '../../app/src/services/print';
import { findChromium } from '../../e2e/support/chromium';

export const SAMPLE_SHEET = {
  examNumber: 5_913_427,
  seatNumber: 17,
  examTitle: 'اختبار الفترة الأولى: الرياضيات',
  className: 'الأول المتوسط / أ',
  studentName: 'عبدالله بن محمد القحطاني',
};
const SCHOOL_NAME = 'متوسطة الأفق';

function readFont(variant: string): string {
  const fontPath = `@expo-google-fonts/ibm-plex-sans-arabic/${variant}/IBMPlexSansArabic_${variant}.ttf`;
  return readFileSync(require.resolve(fontPath), 'base64');
}

/** Prints the app's own markup with Chromium, one page for each of `sheets`. */
export async function writeSheetPdf(pdfPath: string, sheets: AnswerSheet[], language: Language) {
  const clock = { timeZone: 'Asia/Riyadh', getNow: () => new Date() };
  const context = createPrintContext(language, SCHOOL_NAME, clock);
  const document = {
    name: SAMPLE_SHEET.examTitle,
    body: html`${sheets.map((sheet) => renderAnswerSheet(context, sheet))}`,
    marginMm: ANSWER_SHEET_MARGIN_MM,
    styles: ANSWER_SHEET_STYLES,
  };
  const fonts = { regular: readFont('400Regular'), bold: readFont('700Bold') };
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await page.setContent(createPrintJob(document, language, fonts).html);
    await page.evaluate('document.fonts.ready');
    await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
