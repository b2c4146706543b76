export { authFeature } from './auth';
export { settingsFeature } from './settings';
export { sheetsFeature } from './sheets';
