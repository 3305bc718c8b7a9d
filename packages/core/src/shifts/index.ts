export * from './api';
export * from './problems';
export * from './shift';
export * from './summary-slip';
