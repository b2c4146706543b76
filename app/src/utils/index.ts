export * from './clock';
export * from './dates';
export * from './fieldRules';
export * from './hijri';
export { ARABIC_SECTIONS, type ClassIdentity } from './labelFormatter';
export * from './qrCode';
export * from './text';
export * from './useDebouncedValue';
export * from './useFormat';
