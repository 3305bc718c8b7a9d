export * from './api';
export * from './carrier';
export * from './claims';
export * from './matching';
export * from './problems';
