export * from './account';
export * from './api';
export * from './credit';
export * from './papers';
export * from './pasting';
export * from './problems';
