import type { Schemas } from '../../app/src/services/api/types';
import type { AccountKey } from '../../dev/accounts';
import type { Backend } from './Backend';
import type { Phone } from './Phone';

type Row = (string | number)[];

export const STUDENT_HEADER = ['رقم الطالب', 'اسم الطالب', 'رقم الصف', 'الفصل'];
export const STAFF_HEADER = ['الاسم', 'البريد الإلكتروني', 'الدور'];
export const FET_HEADER = ['Activity Id', 'Day', 'Hour', 'Students Sets', 'Subject', 'Teachers'];

const formatCsv = (rows: Row[]) => rows.map((row) => row.join(',')).join('\r\n');

/** Imports `rows` through the API, to arrange data. */
export async function importRows(
  backend: Backend,
  accountKey: AccountKey,
  kind: Schemas['ImportKind'],
  rows: Row[],
): Promise<void> {
  const { access_token } = await backend.getTokens(accountKey);
  const body = new FormData();
  body.append('file', new Blob([formatCsv(rows)]));
  const response = await fetch(`${backend.url}/imports?kind=${kind}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${access_token}` },
    body,
  });
  const { id } = (await response.json()) as Schemas['UploadedFile'];
  await backend.request(accountKey, 'POST', `/imports/${id}/commit`, {});
}

/** Chooses a CSV file of `rows` on the open import screen. */
export async function chooseFile(phone: Phone, name: string, rows: Row[]): Promise<void> {
  const buffer = Buffer.from(formatCsv(rows));
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(phone.t('imports.file.choose')).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

export async function openPreview(phone: Phone, kind: Schemas['ImportKind'], rows: Row[]) {
  await phone.navigate('Import', { kind });
  await chooseFile(phone, `${kind}-1448.csv`, rows);
  await phone.getText(phone.t('imports.preview.title')).waitFor();
}

export async function commitPreview(phone: Phone, kind: Schemas['ImportKind']): Promise<void> {
  await phone.getButton(phone.t('imports.preview.commit')).click();
  await phone.getText(phone.t(`imports.result.headings.${kind}`)).waitFor();
}
