import { keyPairFault, type KeyPairFault } from '../rsa-keys';

export { readPrivateKey, readPublicKey } from '../rsa-keys';

export interface AlipayAccount {
  appId: string;
  privateKey: string;
  alipayPublicKey: string;
}

export type AlipayAccountFault = KeyPairFault;

export const alipayAccountFault = (account: AlipayAccount): AlipayAccountFault | null =>
  keyPairFault(account.privateKey, account.alipayPublicKey);
