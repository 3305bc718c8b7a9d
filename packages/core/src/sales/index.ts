export * from './api';
export * from './cart';
export * from './checkout';
export * from './discounts';
export * from './offline';
export * from './order';
export * from './pricing';
export * from './violations';
