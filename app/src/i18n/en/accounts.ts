export const accounts = {
  newPassword: 'New password',
  repeatPassword: 'Repeat the new password',
  currentPassword: 'Current password',
  passwordHint: 'At least {{limit}} characters. A short sentence is easy to remember.',
  passwordMismatch: 'The two passwords differ',
  forgot: {
    link: 'Forgot password?',
    title: 'Recover your account',
    instruction:
      'Enter the email your school registered. If it has an account, we send it a one-time code.',
    submit: 'Send code',
    sent: 'If this email has an account, a code is on its way',
    haveCode: 'I have a code',
    noMail: 'No email arrived? Your school administration can give you a code.',
  },
  activate: {
    title: 'Choose your password',
    instruction: 'Enter the code from your school or your email.',
    code: 'One-time code',
    invalidCode: 'The code has 12 letters and digits',
    submit: 'Save and sign in',
    saved: 'Your password is saved',
    signOutFirst: 'Sign out first to use this link.',
  },
  change: {
    title: 'Change password',
    hint: 'Changing your password signs you out on your other devices.',
    saved: 'Your password was changed',
  },
  recovery: {
    remaining: 'Unused codes: {{total}}',
    instruction:
      'Each code signs you in once if you lose your authenticator. New codes replace all earlier ones.',
    submit: 'Create new codes',
    created: 'Your earlier codes no longer work',
  },
  lock: {
    title: 'Dawam is locked',
    message: 'Use your fingerprint, face or device passcode.',
    unlock: 'Unlock',
    prompt: 'Unlock Dawam',
    confirmPrompt: 'Confirm that it is you',
    usePasscode: 'Use passcode',
    failed: 'Could not verify you. Try again, or sign in with your password.',
    usePassword: 'Sign in with password',
    setting: 'App lock',
    settingHint: 'Asks for your fingerprint or face at launch and after 5 minutes away',
    unavailable: 'Add a fingerprint or face in your phone’s settings to use the lock',
  },
  errors: {
    invalid_account_code:
      'The code is wrong or has expired. Check it and the email, or ask for a new one.',
    wrong_password: 'The current password is wrong.',
  },
};
