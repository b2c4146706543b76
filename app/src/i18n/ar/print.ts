export const print = {
  open: 'طباعة أو حفظ',
  hint: 'على ورق A4',
  failed: 'تعذّر تجهيز المستند. حاول مرة أخرى.',
  hijriDate: '{{date}} هـ',
  gregorianDate: '{{date}} م',
  signature: 'التوقيع',
};
