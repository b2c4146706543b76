export const navigation = {
  more: 'المزيد',
  tabs: {
    today: 'اليوم',
    dashboard: 'اللوحة',
    counsellorToday: 'اليوم',
    timetable: 'الجدول',
    grades: 'الدرجات',
    coverInbox: 'الانتظار',
    coverDistribution: 'الانتظار',
    students: 'الطلاب',
    plan: 'الخطة',
    cases: 'الحالات',
    permits: 'الاستئذان',
    gate: 'البوابة',
  },
  groups: {
    teaching: 'التدريس',
    students: 'شؤون الطلاب',
    administration: 'الإدارة',
    school: 'الحياة المدرسية',
    account: 'حسابي',
  },
};
