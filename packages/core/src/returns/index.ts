export * from './api';
export * from './refund';
export * from './warranty';
export * from './exchange';
