export * from './api';
export * from './cost';
export * from './receipt-draft';
