export { authFeature } from './auth';
export { dashboardFeature } from './dashboard';
export { importsFeature } from './imports';
export { notificationsFeature } from './notifications';
export { settingsFeature } from './settings';
export { sheetsFeature } from './sheets';
export { timetableFeature } from './timetable';
