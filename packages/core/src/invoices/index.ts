export * from './api';
export * from './buyer';
export * from './invoice';
export * from './lines';
export * from './problems';
export * from './tax-number';
