export { authFeature } from './auth';
export { dashboardFeature } from './dashboard';
export { importsFeature } from './imports';
export { notificationsFeature } from './notifications';
export { settingsFeature } from './settings';
export { setupFeature } from './setup';
export { sheetsFeature } from './sheets';
export { timetableFeature } from './timetable';
