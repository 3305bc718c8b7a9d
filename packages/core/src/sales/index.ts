export * from './api';
export * from './discounts';
export * from './offline';
export * from './order';
export * from './pricing';
export * from './violations';
