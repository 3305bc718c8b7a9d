export * from './api';
export * from './customer';
export * from './points';
export * from './problems';
export * from './tags';
