// Nothing in this directory imports React Native, so Node scripts can print and read sheets too.
export { MAX_QUESTION_COUNT, OPTION_COUNT } from './layout';
export { getScanSize, SCAN_JPEG_QUALITY } from './photo';
export * from './printing';
export * from './readAnswerSheet';
export { MAX_EXAM_NUMBER, MAX_SEAT_NUMBER, SPARE_SEAT_NUMBER } from './sheetCode';
export type * from './types';
