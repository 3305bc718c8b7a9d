export * from './camera';
export * from './codes';
export * from './gun';
export * from './labels';
export type { Keystroke } from './keys';
