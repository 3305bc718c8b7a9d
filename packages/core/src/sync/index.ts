export * from './api';
export * from './topics';
