export * from './alipay';
