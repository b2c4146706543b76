export const navigation = {
  more: 'More',
  tabs: {
    today: 'Today',
    dashboard: 'Dashboard',
    counsellorToday: 'Today',
    timetable: 'Timetable',
    grades: 'Grades',
    coverInbox: 'Cover',
    coverDistribution: 'Cover',
    students: 'Students',
    plan: 'Plan',
    cases: 'Cases',
    permits: 'Permits',
    gate: 'Gate',
  },
  groups: {
    teaching: 'Teaching',
    students: 'Student affairs',
    administration: 'Administration',
    school: 'School life',
    account: 'My account',
  },
};
