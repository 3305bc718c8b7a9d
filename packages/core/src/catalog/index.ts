export * from './api';
export * from './search';
export * from './problems';
