import type { Schemas } from '../../app/src/services/api/types';
import { TODAY } from '../support/Backend';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';

const openCoverTab = (phone: Phone) =>
  phone.page.getByRole('tab', { name: phone.t('navigation.tabs.coverInbox') }).click();

const pressFirst = (phone: Phone, label: string) =>
  phone
    .getButton(new RegExp(`^${label}`))
    .first()
    .click();

defineScreen<Schemas['CoverPlan']>('cover-distribution', {
  account: 'deputy',
  open: openCoverTab,
  endpoint: /^\/covers$/,
  toEmpty: (plan) => ({ ...plan, absences: [], covers: [] }),
  states: {
    candidates: (phone) => pressFirst(phone, phone.t('common.actions.change')),
    confirmed: (phone) => phone.page.getByTestId('cover-card').last().scrollIntoViewIfNeeded(),
    print: (phone) => phone.getButton(phone.t('print.open')).click(),
  },
});

defineScreen('cover-overview', { account: 'studentAffairsDeputy', open: openCoverTab });

defineScreen('absence-form', {
  account: 'deputy',
  open: (phone) => phone.navigate('AbsenceForm', { date: TODAY, periodCount: 7 }),
  states: {
    async invalid(phone) {
      await phone.page.getByRole('radio', { name: phone.t('covers.absence.somePeriods') }).click();
      await phone.getButton(phone.t('covers.absence.submit')).click();
    },
  },
});

defineScreen<Schemas['CoverFairness']>('cover-fairness', {
  account: 'deputy',
  open: (phone) => phone.navigate('CoverFairness'),
  endpoint: /^\/covers\/fairness$/,
  toEmpty: (fairness) => ({ ...fairness, teachers: [] }),
});

defineScreen<Schemas['CoverInbox']>('cover-inbox', {
  account: 'teacher',
  open: openCoverTab,
  endpoint: /^\/covers\/inbox$/,
  toEmpty: (inbox) => ({ ...inbox, week_count: 0, covers: [] }),
});

// Last in the file, because a limit of zero changes the database for the screens after it.
defineScreen('cover-unavailable', {
  account: 'deputy',
  async open(phone) {
    await phone.backend.request('deputy', 'PUT', '/covers/weekly-limit', { weekly_limit: 0 });
    await openCoverTab(phone);
  },
  states: { reasons: (phone) => pressFirst(phone, phone.t('covers.distribution.why')) },
});
