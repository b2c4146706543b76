export const reminders = {
  title: 'Lesson reminders',
  start: '{{period}} starts at {{time}}',
  enable: 'Remind me before each lesson',
  enableHint: 'Also when the app is closed or offline',
  leadTime: 'Reminder time',
  minutesBefore_one: '{{count}} minute before',
  minutesBefore_other: '{{count}} minutes before',
  deniedTitle: 'Reminders are off',
  deniedMessage: 'Allow notifications to hear of lessons and cover.',
  scheduleFailed: 'Lesson reminders could not be set. Reopen the app to try again.',
  exactAlarms: {
    title: 'Get reminders on time',
    message: 'Android may delay them until you allow alarms.',
    steps: 'On the next screen, turn on “Allow setting alarms and reminders”, then come back.',
    setUp: 'Set up',
  },
};
