export { calendarNames } from './calendarNames';
export { common } from './common';
export { students } from './students';
export { timetableEditor } from './timetableEditor';
export { validation } from './validation';
