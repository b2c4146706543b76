// Nothing in this directory imports React Native, so Node scripts can render documents too.
export * from './context';
export * from './document';
export * from './html';
export * from './parts';
export type { PrintFonts } from './styles';
