import path from 'node:path';

import type { Schemas } from '../../app/src/services/api/types';
import type { Backend } from './Backend';
import type { Phone } from './Phone';

const PHOTO_PATH = path.join(__dirname, '../../app/assets/icon.png');

export function getStudent(backend: Backend, studentId: string) {
  return backend.request<Schemas['StudentProfile']>(
    'studentAffairsDeputy',
    'GET',
    `/students/${studentId}`,
  );
}

/** Opens the photo sheet of the visible profile. */
export function openPhotoSheet(phone: Phone): Promise<void> {
  return phone.getButton(phone.t('students.profile.photo')).click();
}

export async function choosePhoto(phone: Phone): Promise<void> {
  await openPhotoSheet(phone);
  await pickLibraryPhoto(phone);
}

/** Picks a photo through the open photo sheet. */
export async function pickLibraryPhoto(phone: Phone): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(phone.t('media.library')).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
}
