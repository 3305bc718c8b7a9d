import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { alipayAccountFault } from './account';

const merchant = generateKeyPairSync('rsa', { modulusLength: 2048 });
const alipay = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pem = (key, type) => key.export({ format: 'pem', type });
const bare = (key, type) => key.export({ format: 'der', type }).toString('base64');

const account = {
  appId: '2021000000000001',
  privateKey: bare(merchant.privateKey, 'pkcs8'),
  alipayPublicKey: bare(alipay.publicKey, 'spki'),
};
const faultWith = (changes) => alipayAccountFault({ ...account, ...changes });

describe('an Alipay account', () => {
  it.each([
    ['bare PKCS8', bare(merchant.privateKey, 'pkcs8')],
    ['bare PKCS1', bare(merchant.privateKey, 'pkcs1')],
    ['PKCS8 PEM', pem(merchant.privateKey, 'pkcs8')],
    [
      'PKCS1 PEM with Windows line ends',
      pem(merchant.privateKey, 'pkcs1').replaceAll('\n', '\r\n'),
    ],
    [
      'PEM whose lines a text field joined',
      pem(merchant.privateKey, 'pkcs8').replaceAll('\n', ' '),
    ],
    ['PEM under the wrong label', pem(merchant.privateKey, 'pkcs1').replaceAll('RSA PRIV', 'PRIV')],
  ])('takes a private key as %s', (_, privateKey) => {
    expect(faultWith({ privateKey })).toBeNull();
  });

  it.each(['spki', 'pkcs1'])("takes Alipay's key as %s, bare or PEM", (type) => {
    expect(faultWith({ alipayPublicKey: bare(alipay.publicKey, type) })).toBeNull();
    expect(faultWith({ alipayPublicKey: pem(alipay.publicKey, type) })).toBeNull();
  });

  it.each([
    ['nothing', ''],
    ['half a key', account.privateKey.slice(0, 800)],
    ['a public key', bare(merchant.publicKey, 'spki')],
    [
      'a 1024-bit key',
      bare(generateKeyPairSync('rsa', { modulusLength: 1024 }).privateKey, 'pkcs8'),
    ],
    ['a key that is not RSA', bare(generateKeyPairSync('ed25519').privateKey, 'pkcs8')],
  ])('refuses %s as the private key', (_, privateKey) => {
    expect(faultWith({ privateKey })).toBe('private_key');
  });

  it("refuses rubbish or a private key as Alipay's key", () => {
    expect(faultWith({ alipayPublicKey: '支付宝公钥' })).toBe('public_key');
    expect(faultWith({ alipayPublicKey: account.privateKey })).toBe('public_key');
  });

  it("notices the app's own public key in place of Alipay's", () => {
    expect(faultWith({ alipayPublicKey: pem(merchant.publicKey, 'spki') })).toBe('own_public_key');
  });
});
