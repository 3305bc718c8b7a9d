export * from './api';
export * from './types';
export * from './robots';
