export * from './api';
export * from './cost';
export * from './request';
export * from './movements';
