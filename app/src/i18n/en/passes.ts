export const passes = {
  title: 'Classroom pass',
  destinations: { toilet: 'Toilet', clinic: 'Clinic', counsellor: 'Counsellor' },
  end: 'Back in class',
  offline: 'Passes and exit requests need a connection.',
  errors: {
    pass_outside_lesson: 'A pass can start only during the lesson.',
    pass_already_open: 'The student is already out on a pass.',
    student_left_school: 'The student has left school.',
  },
};
