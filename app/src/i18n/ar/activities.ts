export const activities = {
  "title": "الأنشطة",
  "add": "إضافة نشاط",
  "edit": "تعديل النشاط",
  "deleteTitle": "حذف هذا النشاط؟",
  "kind": "المجال",
  "location": "المكان",
  "supervisor": "المشرف",
  "supervisedBy": "بإشراف {{name}}",
  "inDays_zero": "اليوم",
  "inDays_one": "بعد يوم",
  "inDays_two": "بعد يومين",
  "inDays_few": "بعد {{count}} أيام",
  "inDays_many": "بعد {{count}} يومًا",
  "inDays_other": "بعد {{count}} يوم",
  "views": {
    "upcoming": "القادمة",
    "past": "السابقة"
  },
  "kinds": {
    "cultural": "ثقافي",
    "sports": "رياضي",
    "scientific": "علمي",
    "arts": "فني",
    "trip": "رحلة",
    "community": "تطوعي"
  },
  "emptyTitles": {
    "upcoming": "لا أنشطة قادمة",
    "past": "لا أنشطة سابقة"
  },
  "emptyMessage": "تظهر هنا الأنشطة التي تضيفها الإدارة أو رائد النشاط.",
  "emptyEditorMessage": "أضف نشاطًا ليراه المنسوبون هنا وفي التقويم."
};
