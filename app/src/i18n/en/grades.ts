export const grades = {
  errors: {
    score_above_max: 'The score is above the maximum for this assessment.',
    max_score_below_score: 'A student has a higher score than this maximum. Change that score first.',
  },
};
