export * from './camera';
export * from './codes';
export * from './gun';
export type { Keystroke } from './keys';
