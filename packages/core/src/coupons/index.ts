export * from './api';
export * from './coupon';
export * from './problems';
