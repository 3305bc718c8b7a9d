export { alipayAccountFault, type AlipayAccount, type AlipayAccountFault } from './alipay/account';
export { ALIPAY_GATEWAY_URL, createAlipayGateway } from './alipay/gateway';
export type { CancelOutcome, ChargeOutcome, DeclineReason, PaymentGateway } from './gateway';
export { wechatAccountFault, type WechatAccount } from './wechat/account';
export type { WechatEndpoint } from './wechat/client';
export { createWechatGateway, WECHAT_URL } from './wechat/gateway';
export { keyPairFault } from './rsa-keys';
export type { TerminalAccount } from './terminal/client';
export { createTerminalGateway, TERMINAL_URL } from './terminal/gateway';
