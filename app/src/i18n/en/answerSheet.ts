export const answerSheet = {
  name: 'Name',
  instructions:
    'Fill one circle completely for each question. Erase fully to change it. Do not write on the black marks.',
};
