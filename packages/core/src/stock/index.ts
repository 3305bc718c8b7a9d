export * from './api';
export * from './cost';
