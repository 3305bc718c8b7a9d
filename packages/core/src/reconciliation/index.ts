export * from './api';
export * from './bill';
export * from './problems';
