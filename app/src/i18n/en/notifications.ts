export const notifications = {
  title: 'Notifications',
  channelName: 'Cover and school updates',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'Cover lessons, timetable changes and anything that needs you will appear here.',
  deniedTitle: 'Notifications are off',
  deniedMessage: 'You will see updates only when you open the app.',
  allow: 'Turn on',
  unknownTitle: 'New notification',
  unknownBody: 'Update the app to read it.',
  timetableChanged: {
    title: 'Your timetable changed',
    body: 'The change applies from {{date}}.',
  },
};
