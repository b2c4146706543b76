export const auth = {
  tagline: 'Your school day in one place',
  accountsAreIssued: 'Accounts are issued by your school',
  password: 'Password',
  signIn: 'Sign in',
  signOut: 'Sign out',
  copied: 'Copied',
  mfa: {
    title: 'Two-step verification',
    verify: 'Verify',
    totp: {
      label: 'Verification code',
      instruction: 'Open your authenticator app and enter the 6-digit code for Dawam.',
      invalid: 'Enter the 6-digit code',
      use: 'Use the authenticator app',
    },
    recovery: {
      label: 'Recovery code',
      instruction: 'Enter one of the recovery codes you saved during setup. Each works once.',
      invalid: 'A recovery code has 12 letters and digits',
      use: 'Use a recovery code',
    },
  },
  enrol: {
    title: 'Set up two-step verification',
    subtitle: 'Required for principals and deputies',
    addStep: 'First, add Dawam to an authenticator',
    addInstruction:
      'Open the authenticator on this phone, scan the code with another, or copy the key.',
    qrLabel: 'Setup QR code',
    openAuthenticator: 'Open authenticator app',
    noAuthenticator:
      'This phone has no authenticator app. Install one from the store and try again.',
    setupKey: 'Setup key',
    copyKey: 'Copy the key',
    codeStep: 'Then enter the code it shows',
    activate: 'Turn on',
  },
  recoveryCodes: {
    title: 'Recovery codes',
    subtitle: 'Two-step verification is on',
    shownOnce: 'These codes are shown only once',
    instruction:
      'Keep them somewhere safe, away from this phone. Each signs you in once if you lose it.',
    copy: 'Copy the codes',
    continue: 'I have saved them',
  },
  errors: {
    invalid_credentials: 'The email or password is incorrect.',
    account_disabled: 'This account is disabled. Contact your school administration.',
    subscription_inactive:
      'Your school’s subscription is inactive. Contact your school administration.',
    invalid_mfa_code: 'The code is wrong or was already used. Try a new one.',
    too_many_attempts: 'Too many failed attempts. Try again in 15 minutes.',
    unauthenticated: 'Your session has ended. Sign in again.',
  },
};
