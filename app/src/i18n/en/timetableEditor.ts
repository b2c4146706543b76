export const timetableEditor = {
  errors: {
    timetable_history_locked:
      'Past days and recorded lessons cannot change. Choose today or a later date.',
    lesson_class_archived: 'This class is archived, so it takes no lessons.',
    lesson_teacher_disabled: 'A teacher’s account is disabled. Choose another teacher.',
  },
};
