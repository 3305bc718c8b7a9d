export * from './api';
export * from './prices';
export * from './problems';
export * from './search';
export * from './variants';
