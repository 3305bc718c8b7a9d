export * from './ageing';
