export { calendarNames } from './calendarNames';
export { common } from './common';
export { validation } from './validation';
