import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';

/** As the merchant pasted it: each key is PEM or bare base64, in either of its two layouts. */
export interface AlipayAccount {
  appId: string;
  privateKey: string;
  alipayPublicKey: string;
}

export type AlipayAccountFault = 'private_key' | 'public_key' | 'own_public_key';

/** Alipay's RSA2 signatures take keys of at least this size. */
const MIN_KEY_BITS = 2048;

export function alipayAccountFault(account: AlipayAccount): AlipayAccountFault | null {
  const privateKey = readPrivateKey(account.privateKey);
  if (!privateKey) return 'private_key';
  const alipayKey = readPublicKey(account.alipayPublicKey);
  if (!alipayKey) return 'public_key';
  // The console shows 应用公钥 beside 支付宝公钥. With the wrong one, money moves but no reply verifies.
  return alipayKey.equals(createPublicKey(privateKey)) ? 'own_public_key' : null;
}

export const readPrivateKey = (pasted: string): KeyObject | null =>
  readKey(pasted, (key) => createPrivateKey({ key, format: 'der', type: 'pkcs8' })) ??
  readKey(pasted, (key) => createPrivateKey({ key, format: 'der', type: 'pkcs1' }));

export function readPublicKey(pasted: string): KeyObject | null {
  // Node would quietly derive a public key from a private one.
  if (readPrivateKey(pasted)) return null;
  return (
    readKey(pasted, (key) => createPublicKey({ key, format: 'der', type: 'spki' })) ??
    readKey(pasted, (key) => createPublicKey({ key, format: 'der', type: 'pkcs1' }))
  );
}

/** PEM labels are dropped, since merchants add them by hand and often pick the wrong one. */
function readKey(pasted: string, parse: (der: Buffer) => KeyObject): KeyObject | null {
  try {
    const key = parse(Buffer.from(pasted.replace(/-----[A-Z ]+-----/g, ''), 'base64'));
    const bits = key.asymmetricKeyDetails?.modulusLength ?? 0;
    return key.asymmetricKeyType === 'rsa' && bits >= MIN_KEY_BITS ? key : null;
  } catch {
    return null;
  }
}
