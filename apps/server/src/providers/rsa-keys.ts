import { createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';

const MIN_KEY_BITS = 2048;

export type KeyPairFault = 'private_key' | 'public_key' | 'own_public_key';

/** Each key is as the merchant pasted it: PEM or bare base64, in either of its two layouts. */
export function keyPairFault(ownPrivate: string, providerPublic: string): KeyPairFault | null {
  const privateKey = readPrivateKey(ownPrivate);
  if (!privateKey) return 'private_key';
  const providerKey = readPublicKey(providerPublic);
  if (!providerKey) return 'public_key';
  // Consoles show the two public keys side by side. With the wrong one, money moves but no reply verifies.
  return providerKey.equals(createPublicKey(privateKey)) ? 'own_public_key' : null;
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
