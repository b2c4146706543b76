import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { NotificationTask } from '../../screens/notifications/NotificationTask';
import type { Feature } from '../feature';

declare module '../routes' {
  interface Routes {
    Notifications: undefined;
  }
}

export const notificationsFeature: Feature = {
  screens: { Notifications: NotificationsScreen },
  SessionTask: NotificationTask,
};
