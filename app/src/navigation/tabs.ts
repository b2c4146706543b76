import type { AppModule, TabSlot } from '../hooks/modules';
import type { Profile } from '../hooks/profile';

/** The fifth tab is always More. */
const MAX_MODULE_TAB_COUNT = 4;

// In order of preference. Later slots replace earlier ones that a user may not open.
const LEADER_SLOTS: TabSlot[] = [
  'dashboard',
  'coverDistribution',
  'students',
  'plan',
  'permits',
  'timetable',
  'gate',
];
const SLOTS_BY_ROLE: Record<Profile['role'], TabSlot[]> = {
  principal: LEADER_SLOTS,
  deputy: LEADER_SLOTS,
  teacher: ['today', 'timetable', 'grades', 'coverInbox'],
  counsellor: ['counsellorToday', 'students', 'cases', 'permits', 'timetable'],
};

function hasGateDutyOnly({ role, assignment_kinds: kinds }: Profile): boolean {
  return role === 'teacher' && kinds.length > 0 && kinds.every((kind) => kind === 'gate');
}

/** Returns the modules that the user may open. Gate duty alone opens the gate and the account. */
export function selectModules(profile: Profile, modules: AppModule[]): AppModule[] {
  const permitted = modules.filter(({ isPermitted }) => isPermitted(profile));
  if (!hasGateDutyOnly(profile)) return permitted;
  return permitted.filter(({ tab, group }) => tab === 'gate' || group === 'account');
}

/** Returns the modules that become tabs. The first is the user's Home. */
export function selectTabs(profile: Profile, permittedModules: AppModule[]): AppModule[] {
  const slots: TabSlot[] = hasGateDutyOnly(profile) ? ['gate'] : SLOTS_BY_ROLE[profile.role];
  return slots
    .flatMap((slot) => permittedModules.find(({ tab }) => tab === slot) ?? [])
    .slice(0, MAX_MODULE_TAB_COUNT);
}
