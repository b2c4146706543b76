export const accounts = {
  errors: {
    invalid_account_code:
      'الرمز غير صحيح أو انتهت صلاحيته. تأكد منه ومن البريد، أو اطلب رمزًا جديدًا.',
    wrong_password: 'كلمة المرور الحالية غير صحيحة.',
  },
};
