import type { Schemas } from '../../app/src/services/api/types';
import { defineScreen } from '../support/defineScreen';
import type { Phone } from '../support/Phone';

const openPlan = (phone: Phone) =>
  phone.page.getByRole('tab', { name: phone.t('navigation.tabs.plan') }).click();

const pressButton = (phone: Phone, label: string) =>
  phone.getButton(new RegExp(label)).first().click();

const openIndicator = (name: string) => async (phone: Phone) => {
  await openPlan(phone);
  await pressButton(phone, `^${name}`);
};

async function openDomain(phone: Phone) {
  await phone.navigate('SelfEvaluation');
  await pressButton(phone, 'الإدارة المدرسية|School leadership');
}

const openEvidence = (phone: Phone) => pressButton(phone, '^تحليل نتائج');

defineScreen<Schemas['PlanProgress']>('plan', {
  account: 'principal',
  open: openPlan,
  endpoint: /^\/plan$/,
  toEmpty: (plan) => ({ ...plan, goals: [], progress_percent: null, copyable_goal_count: 4 }),
  states: {
    goals: (phone) => phone.getText('حالات التنمر شهريًا').scrollIntoViewIfNeeded(),
    years: (phone) => phone.getButton(phone.t('plan.changeYear')).click(),
    'goal-form': (phone) => phone.getButton(phone.t('plan.goal.add')).click(),
    'indicator-form': (phone) => pressButton(phone, phone.t('plan.indicator.add')),
  },
});

defineScreen<Schemas['IndicatorDetail']>('indicator', {
  account: 'principal',
  open: openIndicator('الطلاب المتعثرون'),
  endpoint: /^\/indicators\/[\w-]+$/,
  toEmpty: (indicator) => ({ ...indicator, values: [], actual: null, progress_percent: null }),
  states: { 'value-form': (phone) => phone.getButton(phone.t('plan.value.add')).click() },
});

defineScreen('computed-indicator', { account: 'principal', open: openIndicator('حضور الطلاب') });

defineScreen<Schemas['SelfEvaluation']>('self-evaluation', {
  account: 'principal',
  open: (phone) => phone.navigate('SelfEvaluation'),
  endpoint: /^\/self-evaluations$/,
  toEmpty: (evaluation) => ({ ...evaluation, domains: [] }),
  states: {
    weakest: (phone) =>
      phone.getText(phone.t('selfEvaluation.disclaimer')).scrollIntoViewIfNeeded(),
  },
});

defineScreen('evaluation-domain', {
  account: 'principal',
  open: openDomain,
  states: { 'evidence-form': openEvidence },
});

defineScreen('evaluation-domain-read-only', {
  account: 'deputy',
  open: openDomain,
  states: { evidence: openEvidence },
});

defineScreen('evaluation-framework', {
  account: 'principal',
  open: (phone) => phone.navigate('EvaluationFramework'),
  states: { form: (phone) => pressButton(phone, '^1\\.1\\.1') },
});
