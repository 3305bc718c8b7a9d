export * from './money';
export * from './scan/codes';
