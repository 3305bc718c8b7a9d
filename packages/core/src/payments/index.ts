export * from './api';
export * from './balance';
