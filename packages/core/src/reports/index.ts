export * from './api';
export * from './figures';
export * from './page';
export * from './periods';
