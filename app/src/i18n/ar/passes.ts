export const passes = {
  title: 'إذن خروج من الفصل',
  destinations: { toilet: 'دورة المياه', clinic: 'العيادة', counsellor: 'الموجه الطلابي' },
  end: 'عاد إلى الفصل',
  offline: 'إذن الخروج وطلب الاستئذان يحتاجان إلى اتصال.',
  errors: {
    pass_outside_lesson: 'لا يبدأ إذن الخروج إلا أثناء الحصة.',
    pass_already_open: 'الطالب خارج الفصل بإذن آخر.',
    student_left_school: 'غادر الطالب المدرسة.',
  },
};
