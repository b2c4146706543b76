export const settings = {
  title: 'Settings',
  language: 'Language',
  languageNames: {
    ar: 'العربية',
    en: 'English',
  },
  languageHint: 'The app reopens when you change the language.',
  version: 'Dawam, version {{version}}',
  signOutQuestion: 'Sign out?',
  signOutConfirm: 'Yes, sign out',
  signOutMessage: 'School data saved on this phone will be removed.',
  signOutWithPending_one:
    '{{count}} change has not been sent. It reaches the school only if you sign in on this phone within 7 days.',
  signOutWithPending_other:
    '{{count}} changes have not been sent. They reach the school only if you sign in on this phone within 7 days.',
};
