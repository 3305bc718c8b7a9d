export * from './ageing';
export * from './api';
