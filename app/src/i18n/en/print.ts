export const print = {
  open: 'Print or save',
  hint: 'A4 paper',
  failed: 'The document could not be prepared. Try again.',
  hijriDate: '{{date}} AH',
  gregorianDate: '{{date}}',
  signature: 'Signature',
};
