export const media = {
  camera: 'التقاط صورة',
  library: 'اختيار من الصور',
  remove: 'إزالة الصورة',
  removeQuestion: 'إزالة هذه الصورة؟',
  cameraDenied: 'الكاميرا غير مسموح بها لدوام. اسمح بها من الإعدادات، أو اختر من الصور.',
  pickFailed: 'تعذّر فتح الصورة. حاول مرة أخرى أو اختر صورة غيرها.',
  queued: 'بانتظار الرفع',
  queuedMessage: 'الملف محفوظ على جوالك، ويُرفع تلقائيًا.',
  refused: 'لم يُرفع الملف',
  refusalNotice: 'لم يُرفع الملف. {{reason}}',
  errors: {
    invalid_image: 'الملف ليس صورة سليمة. اختر صورة بصيغة JPEG أو PNG أو WebP.',
    image_too_large: 'أبعاد الصورة تتجاوز 40 ميغابكسل. اختر صورة أصغر.',
    invalid_pdf: 'الملف ليس ملف PDF سليمًا.',
    media_unavailable: 'لم يعد الملف متاحًا. اختره مرة أخرى.',
  },
};
