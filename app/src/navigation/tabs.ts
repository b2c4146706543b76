import type { AppModule, TabSlot } from '../hooks/modules';
import type { Profile } from '../hooks/profile';

/** The fifth tab is always More. */
const MAX_MODULE_TAB_COUNT = 4;

// In order of preference. The later slots stand in for earlier ones that a user may not open.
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

function getSlots({ role, assignment_kinds }: Profile): TabSlot[] {
  const hasGateDutyOnly =
    role === 'teacher' &&
    assignment_kinds.length > 0 &&
    assignment_kinds.every((kind) => kind === 'gate');
  return hasGateDutyOnly ? ['gate'] : SLOTS_BY_ROLE[role];
}

/** Returns the modules that become tabs. The first is the user's Home. */
export function selectTabs(profile: Profile, permittedModules: AppModule[]): AppModule[] {
  return getSlots(profile)
    .flatMap((slot) => permittedModules.find(({ tab }) => tab === slot) ?? [])
    .slice(0, MAX_MODULE_TAB_COUNT);
}
