export * from './alipay';
export * from './printer';
