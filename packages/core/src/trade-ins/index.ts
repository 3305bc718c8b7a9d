export * from './api';
export * from './problems';
export * from './request';
