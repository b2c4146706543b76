export const grades = {
  errors: {
    score_above_max: 'الدرجة أعلى من الدرجة العظمى لهذا التقييم.',
    max_score_below_score: 'لدى أحد الطلاب درجة أعلى من هذه الدرجة العظمى. عدّل درجته أولًا.',
  },
};
