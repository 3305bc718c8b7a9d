import { createPrivateKey, X509Certificate } from 'node:crypto';

export interface WechatAccount {
  appId: string;
  mchId: string;
  /** The 32-character APIv2 key. */
  apiKey: string;
  /** apiclient_cert.pem and apiclient_key.pem, which reversing and refunding need. */
  certificate: string;
  privateKey: string;
}

/** The field that cannot be used, if there is one. */
export function wechatAccountFault({ certificate, privateKey }: WechatAccount) {
  let fault: 'certificate' | 'privateKey' = 'certificate';
  try {
    const parsed = new X509Certificate(certificate);
    fault = 'privateKey';
    return parsed.checkPrivateKey(createPrivateKey(privateKey)) ? null : fault;
  } catch {
    return fault;
  }
}
