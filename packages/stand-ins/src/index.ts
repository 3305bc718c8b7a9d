export * from './alipay';
export * from './printer';
export * from './wechat';
export * from './terminal';
export * from './nuonuo';
export * from './wechat-open';
export * from './robots';
