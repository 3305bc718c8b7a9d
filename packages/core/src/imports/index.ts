export * from './api';
export * from './exports';
export * from './problems';
