import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';

type StaffPage = Schemas['Page_StaffSummary_'];

function openMember(isMatch: (member: Schemas['StaffSummary']) => boolean) {
  return async (phone: Phone) => {
    const { items } = await phone.backend.request<StaffPage>('principal', 'GET', '/staff');
    await phone.navigate('StaffDetail', { staffId: items.find(isMatch)?.id ?? '' });
  };
}

async function confirmAction(phone: Phone, action: 'invite' | 'disable') {
  await phone.getText(phone.t(`staff.actions.${action}.title`)).click();
  await phone.getButton(phone.t('common.actions.confirm')).click();
}

defineScreen<StaffPage>('staff-list', {
  account: 'principal',
  open: (phone) => phone.navigate('Staff'),
  endpoint: /^\/staff$/,
  toEmpty: (page) => ({ ...page, items: [] }),
});

defineScreen('staff-detail', {
  account: 'principal',
  open: openMember(({ assignment_kinds }) => assignment_kinds.includes('activities')),
  endpoint: /^\/staff\/[^/]+$/,
  states: {
    confirm: (phone) => phone.getText(phone.t('staff.actions.disable.title')).click(),
    edit: (phone) => phone.getButton(phone.t('common.actions.edit')).click(),
  },
});

defineScreen('staff-form', {
  account: 'principal',
  open: (phone) => phone.navigate('StaffForm'),
  states: {
    async invalid(phone) {
      await phone.getButton(phone.t('staff.form.addClass')).click();
      await phone.getButton(phone.t('common.actions.save')).click();
    },
  },
});

defineScreen('staff-code', {
  account: 'deputy',
  async open(phone) {
    await openMember(({ status }) => status === 'pending')(phone);
    await confirmAction(phone, 'invite');
  },
});

defineScreen<Schemas['Page_AuditEntry_']>('audit-log', {
  account: 'principal',
  open: (phone) => phone.navigate('AuditLog'),
  endpoint: /^\/audit-events$/,
  toEmpty: (page) => ({ ...page, items: [] }),
});

defineScreen('staff-disabled', {
  account: 'principal',
  async open(phone) {
    await openMember(({ status, subjects }) => status === 'pending' && subjects.length > 0)(phone);
    await confirmAction(phone, 'disable');
  },
});
