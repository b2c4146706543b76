export const staff = {
  errors: {
    email_in_use: 'Another account already uses this email.',
    email_required: "Only a teacher's or a disabled account's email can be removed.",
    last_principal: 'The school needs an active principal. Appoint another one first.',
    counsellor_email_locked: "Only the platform operator can change a counsellor's email.",
    own_login_locked: 'You cannot disable or reset your own account, or change its email, here.',
    no_active_login: 'The account is disabled or has no email, so it cannot get a code.',
  },
};
