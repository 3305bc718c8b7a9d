export * from './api';
export * from './problems';
export * from './destination';
export * from './status';
