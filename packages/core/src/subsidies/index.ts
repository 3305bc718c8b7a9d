export * from './api';
export * from './buyer';
export * from './claim';
export * from './problems';
export * from './scheme';
