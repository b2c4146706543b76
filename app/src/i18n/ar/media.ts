export const media = {
  errors: {
    invalid_image: 'الملف ليس صورة سليمة. اختر صورة بصيغة JPEG أو PNG أو WebP.',
    image_too_large: 'أبعاد الصورة تتجاوز 40 ميغابكسل. اختر صورة أصغر.',
    invalid_pdf: 'الملف ليس ملف PDF سليمًا.',
    media_unavailable: 'لم يعد الملف المرفوع متاحًا. اختره مرة أخرى.',
  },
};
