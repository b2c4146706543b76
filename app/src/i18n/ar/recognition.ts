export const recognition = {
  "title": "الشكر والتقدير",
  "detailTitle": "شهادة شكر وتقدير",
  "add": "تكريم جديد",
  "edit": "تعديل التكريم",
  "deleteTitle": "حذف هذا التكريم؟",
  "audience": "الفئة",
  "recipients": "المكرَّمون",
  "reason": "سبب التكريم",
  "own": "لك",
  "moreNames": "و{{total}} غيرهم",
  "staffHint": "يصل كلًّا منهم إشعار بشهادته.",
  "detailsHint": "تُطبع في الشهادة تحت السبب.",
  "print_zero": "طباعة الشهادات",
  "print_one": "طباعة الشهادة",
  "print_two": "طباعة الشهادتين",
  "print_few": "طباعة {{count}} شهادات",
  "print_many": "طباعة {{count}} شهادة",
  "print_other": "طباعة {{count}} شهادة",
  "printFor": "شهادة {{name}}",
  "notificationTitle": "وصلتك شهادة شكر وتقدير",
  "emptyTitle": "لا تكريم بعد",
  "emptyMessage": "تظهر هنا شهادات الشكر التي تمنحها المدرسة.",
  "emptyEditorMessage": "كرّم طلابًا أو منسوبين، واطبع لكل منهم شهادة.",
  "audiences": {
    "all": "الكل",
    "students": "الطلاب",
    "staff": "المنسوبون"
  },
  "reasonExamples": {
    "students": "مثل: التفوق الدراسي",
    "staff": "مثل: التميز في الأداء"
  },
  "certificate": {
    "title": "شهادة شكر وتقدير",
    "presentedTo": "يسرّ إدارة المدرسة أن تتقدم بخالص الشكر والتقدير إلى",
    "reason": "وذلك نظير",
    "wishes": "مع أطيب التمنيات بدوام التوفيق والتميز",
    "deputy": "وكيل المدرسة"
  }
};
