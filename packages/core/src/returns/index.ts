export * from './api';
export * from './refund';
export * from './warranty';
