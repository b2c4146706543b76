export const students = {
  errors: {
    enrolment_in_past: 'Choose today or a later date. Past sheets do not change.',
    student_number_taken: 'Another student has this number.',
  },
};
