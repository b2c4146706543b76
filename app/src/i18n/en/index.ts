export { calendarNames } from './calendarNames';
export { common } from './common';
export { students } from './students';
export { validation } from './validation';
