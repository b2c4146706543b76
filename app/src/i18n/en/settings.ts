export const settings = {
  title: 'Settings',
  language: 'Language',
  languageNames: {
    ar: 'العربية',
    en: 'English',
  },
  languageHint: 'The app reopens when you change the language.',
  security: 'Security',
  about: 'About Dawam',
  privacy: {
    title: 'Privacy',
    hint: 'What is stored, and who sees it',
    headline: 'Your school’s data is for your school',
    summary:
      'Dawam shows no advertising and sells no data. It is an independent platform, not affiliated with the Ministry of Education.',
    topics: {
      server: {
        title: 'On the server',
        body: 'Staff names, emails and permissions; students’ names, numbers, photos and guardian phones; timetables, attendance, grades, scanned answer sheets, and the behaviour, counselling, permit and planning records that staff enter. Passwords are stored only as hashes.',
      },
      phone: {
        title: 'On this phone',
        body: 'Your sign-in, your settings and a copy of recently opened pages for offline use. Signing out removes the sign-in and the copy; unsent lesson-sheet marks stay until they are sent. Confidential case notes and permit codes are never saved here.',
      },
      access: {
        title: 'Who sees it',
        body: 'Each staff member sees only what their assignment covers, and no school sees another’s data. In the app, a confidential case note is read only by its author.',
      },
      device: {
        title: 'Fingerprint and camera',
        body: 'Your phone checks your fingerprint or face itself; Dawam never receives them. The camera is used only when you scan or take a photo.',
      },
      crashes: {
        title: 'Crash reports',
        body: 'If enabled, a report holds your role, the phone’s system, the app version and where the code failed. It holds no names and no student data.',
      },
      requests: {
        title: 'Corrections and questions',
        body: 'Your school is responsible for its records. Ask its administration to correct or explain any of them.',
      },
    },
  },
  version: 'Dawam, version {{version}}',
  signOutQuestion: 'Sign out?',
  signOutConfirm: 'Yes, sign out',
  signOutMessage: 'School data saved on this phone will be removed.',
  signOutWithPending_one:
    '{{count}} change has not been sent. It reaches the school only if you sign in on this phone within 7 days.',
  signOutWithPending_other:
    '{{count}} changes have not been sent. They reach the school only if you sign in on this phone within 7 days.',
};
