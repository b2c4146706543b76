export const accounts = {
  errors: {
    invalid_account_code:
      'The code is wrong or has expired. Check it and the email, or ask for a new one.',
    wrong_password: 'The current password is wrong.',
  },
};
