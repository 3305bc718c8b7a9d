export * from './api';
export * from './price-labels';
export * from './problems';
export * from './receipt-draft';
export * from './receipts';
export * from './recosting';
export * from './suppliers';
