export * from './api';
export * from './search';
