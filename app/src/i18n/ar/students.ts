export const students = {
  errors: {
    enrolment_in_past: 'اختر تاريخ اليوم أو تاريخًا بعده، فكشوف الأيام الماضية لا تتغير.',
    student_number_taken: 'هذا الرقم مسجّل لطالب آخر.',
  },
};
