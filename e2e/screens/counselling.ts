import type { Schemas } from '../../app/src/services/api/types';
import { getOverdueCase, getOverview } from '../support/counselling';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';
import { pickLibraryPhoto } from '../support/students';

const account = 'counsellor';
const toEmpty = (page: object) => ({ ...page, items: [], next_offset: null });

async function openReferral(phone: Phone): Promise<void> {
  const { referrals } = await getOverview(phone.backend);
  await phone.navigate('Incident', { incidentId: referrals[0]!.id });
}

defineScreen<Schemas['CounsellingOverview']>('counsellor-home', {
  account,
  endpoint: /^\/counselling-overview$/,
  toEmpty: () => ({
    referrals: [],
    referral_count: 0,
    due_cases: [],
    due_case_count: 0,
    open_case_count: 0,
    absence_alerts: [],
    absence_alert_count: 0,
  }),
});

defineScreen('absence-alerts', {
  account,
  open: (phone) => phone.navigate('AbsenceAlerts'),
  endpoint: /^\/absence-alerts$/,
  toEmpty,
});

defineScreen('incidents', {
  account,
  open: (phone) => phone.navigate('Incidents'),
  endpoint: /^\/incidents$/,
  toEmpty,
});

defineScreen('incident-detail', {
  account,
  open: openReferral,
  endpoint: /^\/incidents\/[^/]+$/,
  states: {
    edit: (phone) => phone.getButton(phone.t('common.actions.edit')).click(),
    handle: (phone) => phone.getButton(phone.t('incidents.handle.action')).click(),
    case: (phone) => phone.getButton(phone.t('cases.open')).click(),
  },
});

defineScreen('incident-add', {
  account: 'teacher',
  open: (phone) => phone.navigate('AddIncident'),
  states: {
    categories: (phone) => phone.getButton(new RegExp(`^${phone.t('incidents.category')}`)).click(),
    invalid: (phone) => phone.getButton(phone.t('common.actions.save')).click(),
  },
});

defineScreen('counselling-cases', {
  account,
  open: (phone) => phone.navigate('CounsellingCases'),
  endpoint: /^\/counselling-cases$/,
  toEmpty,
});

defineScreen('counselling-case', {
  account,
  open: async (phone) =>
    phone.navigate('CounsellingCase', { caseId: (await getOverdueCase(phone.backend)).id }),
  endpoint: /^\/counselling-cases\/[^/]+$/,
  states: {
    edit: (phone) => phone.getButton(phone.t('cases.edit')).click(),
    close: (phone) => phone.getButton(phone.t('cases.close')).click(),
    note: (phone) => phone.getButton(phone.t('cases.note.add')).click(),
    async photo(phone) {
      await phone.getButton(phone.t('cases.note.edit')).first().click();
      await phone.getButton(phone.t('cases.note.addPhoto')).click();
      await pickLibraryPhoto(phone);
    },
  },
});

defineScreen('student-counselling', {
  account,
  async open(phone) {
    const { student, topic } = await getOverdueCase(phone.backend);
    await phone.navigate('StudentProfile', { studentId: student.id });
    await phone.waitForIdle();
    await phone.getText(topic).scrollIntoViewIfNeeded();
  },
});
