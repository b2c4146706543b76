export const calendar = {
  "title": "التقويم الدراسي",
  "add": "إضافة حدث",
  "edit": "تعديل الحدث",
  "deleteTitle": "حذف هذا الحدث؟",
  "kind": "النوع",
  "lastDay": "آخر يوم",
  "time": "الوقت",
  "previousMonth": "الشهر السابق",
  "nextMonth": "الشهر التالي",
  "later": "بقية الشهر",
  "emptyDay": "لا مواعيد في هذا اليوم. الأيام المعلَّمة بنقطة فيها مواعيد.",
  "types": {
    "event": "حدث",
    "activity": "نشاط",
    "holiday": "إجازة",
    "visit": "زيارة"
  },
  "kinds": {
    "meeting": "اجتماع",
    "exam": "اختبارات",
    "occasion": "مناسبة",
    "deadline": "آخر موعد"
  }
};
