import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Schemas } from '../../app/src/services/api/types';
import { createQrPath } from '../../app/src/utils/qrCode';
import { denyCamera, setCameraImage } from '../support/camera';
import { defineScreen } from '../support/defineScreen';
import { findPermit, openStudentActions } from '../support/exits';
import type { Phone } from '../support/Phone';
import { getCurrentSheet, getEditableEntry } from '../support/sheets';

const openPermit = (state: Schemas['PermitState']) => async (phone: Phone) =>
  phone.navigate('ExitPermit', { permitId: (await findPermit(phone.backend, state)).id });

/** Shows the camera a code until the panel has reacted, so that the guide is left in the picture. */
async function scanCode(phone: Phone, code: string) {
  const { path, size } = createQrPath(code);
  const svg = `<svg viewBox="0 0 ${size} ${size}"><path d="${path}" /></svg>`;
  const image = sharp(Buffer.from(svg)).resize(300).flatten({ background: 'white' });
  await setCameraImage(phone, await image.png().toBuffer());
  await phone.page.getByRole('alert').waitFor();
  await setCameraImage(phone, null);
}

const scanValidPermit = async (phone: Phone) =>
  scanCode(phone, (await findPermit(phone.backend, 'issued')).token!);

/** Scans a valid permit while the server's answer is changed to `fields`. */
const scanAs = (fields: Partial<Schemas['GatePermit']>) => async (phone: Phone) => {
  await phone.page.route(/\/exit\/\w+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await scanValidPermit(phone);
};

defineScreen<Schemas['Page_Permit_']>('exit-permits', {
  account: 'studentAffairsDeputy',
  open: (phone) => phone.navigate('ExitPermits'),
  endpoint: /^\/exit-permits$/,
  toEmpty: (page) => ({ ...page, items: [] }),
  states: {
    past: (phone) => phone.page.getByRole('radio', { name: phone.t('exits.views.past') }).click(),
  },
});

defineScreen('exit-permit', {
  account: 'studentAffairsDeputy',
  open: openPermit('issued'),
  endpoint: /^\/exit-permits\/[\w-]+$/,
  states: { requested: openPermit('requested'), used: openPermit('used') },
});

defineScreen('exit-permit-form', {
  account: 'counsellor',
  open: (phone) => phone.navigate('ExitPermitForm'),
  states: { invalid: (phone) => phone.getButton(phone.t('exits.issue.submit')).click() },
});

defineScreen('student-permits', {
  account: 'counsellor',
  async open(phone) {
    const { student, reason } = await findPermit(phone.backend, 'used');
    await phone.navigate('StudentProfile', { studentId: student.id });
    await phone.waitForIdle();
    await phone.getText(reason).scrollIntoViewIfNeeded();
  },
});

defineScreen('gate-scan', {
  account: 'studentAffairsDeputy',
  open: (phone) => phone.navigate('GateScan'),
  states: {
    valid: scanValidPermit,
    used: scanAs({ verdict: 'used', used_at: '2027-01-11T08:31:00+03:00' }),
    expired: scanAs({ verdict: 'expired', valid_until: '2027-01-11T08:30:00+03:00' }),
    'not-yet-valid': scanAs({ verdict: 'not_yet_valid', valid_from: '2027-01-11T10:30:00+03:00' }),
    revoked: scanAs({ verdict: 'revoked' }),
    unrecognised: (phone) => scanCode(phone, '0'.repeat(32)),
    offline: (phone) => phone.setOffline(true),
    async denied(phone) {
      await phone.getButton(phone.t('common.actions.back')).click();
      await denyCamera(phone);
      await phone.navigate('GateScan');
    },
  },
});

defineScreen('gate-home', { account: 'gate', states: { valid: scanValidPermit } });

defineScreen<Schemas['GatePermit'][]>('gate-permits', {
  account: 'gate',
  open: (phone) => phone.getButton(phone.t('gate.pickByName')).click(),
  endpoint: /^\/gate\/permits$/,
  toEmpty: () => [],
});

// Both languages send this id, so the second request is a retry.
const PASS_ID = randomUUID();

defineScreen('classroom-pass', {
  account: 'teacher',
  async open(phone) {
    const sheet = await getCurrentSheet(phone.backend);
    const { student_id } = getEditableEntry(sheet, 1);
    const body = { id: PASS_ID, sheet_id: sheet.id, student_id, destination: 'clinic' };
    await phone.backend.request('teacher', 'POST', '/classroom-passes', body);
    await phone.navigate('LessonSheet', { sheetId: sheet.id });
  },
  states: { open: (phone) => openStudentActions(phone, 1) },
});
