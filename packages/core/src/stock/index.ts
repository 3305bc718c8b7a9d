export * from './api';
export * from './cost';
export * from './picking';
export * from './request';
export * from './movements';
