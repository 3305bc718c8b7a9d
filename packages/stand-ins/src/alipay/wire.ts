import { generateKeyPair, sign, verify, type KeyObject } from 'node:crypto';
import { promisify } from 'node:util';

export type Fields = Record<string, string>;

export const newKeyPair = () => promisify(generateKeyPair)('rsa', { modulusLength: 2048 });

export const beijingTime = (at = new Date()): string =>
  new Date(at.getTime() + 8 * 3_600_000).toISOString().slice(0, 19).replace('T', ' ');

const signText = (text: string, key: KeyObject): string =>
  sign('sha256', Buffer.from(text), key).toString('base64');

const sortedPairs = (fields: Fields): string =>
  Object.keys(fields)
    .sort()
    .map((name) => `${name}=${fields[name]}`)
    .join('&');

export const isSignedRequest = (
  { sign: signature = '', ...fields }: Fields,
  key: KeyObject,
): boolean =>
  verify('sha256', Buffer.from(sortedPairs(fields)), key, Buffer.from(signature, 'base64'));

/** The signature covers the inner object's exact bytes, and comes last. */
export function replyBody(method: string, reply: Fields, key: KeyObject | null): string {
  const inner = JSON.stringify(reply);
  const signature = key ? `,"sign":"${signText(inner, key)}"` : '';
  return `{"${method.replaceAll('.', '_')}_response":${inner}${signature}}`;
}

/** Unlike a request's, a notification's signature leaves out `sign_type`. */
export const signedNotification = (fields: Fields, key: KeyObject): Fields => ({
  ...fields,
  sign_type: 'RSA2',
  sign: signText(sortedPairs(fields), key),
});

export const businessFailure = (subCode: string): Fields => ({
  code: '40004',
  msg: 'Business Failed',
  sub_code: subCode,
});

export const invalidArguments = (subCode: string): Fields => ({
  code: '40002',
  msg: 'Invalid Arguments',
  sub_code: subCode,
});
