export const timetableEditor = {
  errors: {
    timetable_history_locked: 'لا يتغير الجدول في يوم مضى أو حصة رُصدت. اختر اليوم أو تاريخًا لاحقًا.',
    lesson_class_archived: 'هذا الفصل مؤرشف، فلا تُضاف له حصص.',
    lesson_teacher_disabled: 'حساب أحد المعلمين معطّل. اختر معلمًا آخر.',
  },
};
