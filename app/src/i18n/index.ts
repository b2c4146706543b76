export * from './direction';
export * from './errors';
export * from './instance';
