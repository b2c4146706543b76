import { buildProfile } from '../../test/factories/profile';
import type { AppModule, TabSlot } from '../hooks/modules';
import type { Profile } from '../hooks/profile';
import { selectModules, selectTabs } from './tabs';

function selectSlots(overrides: Partial<Profile>, permittedSlots: TabSlot[]) {
  const modules = permittedSlots.map((tab) => ({ tab }) as AppModule);
  return selectTabs(buildProfile(overrides), modules).map(({ tab }) => tab);
}

test('a principal who teaches starts on the dashboard and has four module tabs', () => {
  const slots = selectSlots({ role: 'principal' }, [
    'today',
    'timetable',
    'plan',
    'students',
    'coverDistribution',
    'dashboard',
  ]);

  expect(slots).toEqual(['dashboard', 'coverDistribution', 'students', 'plan']);
});

test('a later module stands in for one that the user may not open', () => {
  const slots = selectSlots({ role: 'deputy' }, [
    'dashboard',
    'students',
    'plan',
    'permits',
    'timetable',
  ]);

  expect(slots).toEqual(['dashboard', 'students', 'plan', 'permits']);
});

test('gate duty alone gives only the gate', () => {
  expect(selectSlots({ assignment_kinds: ['gate'] }, ['today', 'gate'])).toEqual(['gate']);
});

test('gate duty alone hides the modules that all other staff may open', () => {
  const modules = [{ group: 'school' }, { tab: 'gate' }, { group: 'account' }].map(
    (module) => ({ ...module, isPermitted: (_profile) => true }) as AppModule,
  );

  const permitted = selectModules(buildProfile({ assignment_kinds: ['gate'] }), modules);

  expect(permitted).toEqual(modules.slice(1));
});

test('a teacher on gate duty keeps the teaching tabs', () => {
  expect(selectSlots({ assignment_kinds: ['gate', 'teach'] }, ['today', 'gate'])).toEqual([
    'today',
  ]);
});
