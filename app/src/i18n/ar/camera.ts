export const camera = {
  turnTorchOn: 'تشغيل الكشّاف',
  turnTorchOff: 'إطفاء الكشّاف',
  deniedTitle: 'الكاميرا غير مسموح بها',
  failedTitle: 'تعذّر تشغيل الكاميرا',
  failedMessage: 'أغلق أي تطبيق آخر يستخدم الكاميرا، ثم حاول مرة أخرى.',
};
