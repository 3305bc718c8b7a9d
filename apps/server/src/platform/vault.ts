import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT = 1;
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const KEY_BYTES = 32;

/** A master key grows by one generation at each rotation. Oldest first. */
export const generationsOf = (masterKey: Buffer): Buffer[] =>
  Array.from({ length: masterKey.length / KEY_BYTES }, (_, index) =>
    masterKey.subarray(index * KEY_BYTES, (index + 1) * KEY_BYTES),
  );

const keyedHash = (key: Buffer, text: string) =>
  createHmac('sha256', key).update(text).digest('base64url');

/**
 * Encrypts and hashes with keys derived from the master key, which the database never holds.
 * Rotation finds what it must redo by the column: keep a sealed value in a `bytea` of its own, and
 * a hash in a column whose name ends in `_hash`.
 */
export class Vault {
  private readonly keys = new Map<string, Buffer>();
  private readonly newest: Buffer;
  /** As it was before the last rotation. */
  readonly earlier: Vault | undefined;

  constructor(masterKey: Buffer) {
    this.newest = masterKey.subarray(-KEY_BYTES);
    if (masterKey.length > KEY_BYTES) this.earlier = new Vault(masterKey.subarray(0, -KEY_BYTES));
  }

  keyFor(purpose: string): Buffer {
    let key = this.keys.get(purpose);
    if (!key) {
      key = Buffer.from(hkdfSync('sha256', this.newest, '', purpose, KEY_BYTES));
      this.keys.set(purpose, key);
    }
    return key;
  }

  /** A keyed hash, which cannot be guessed from the database alone. */
  hash(purpose: string, text: string): string {
    return this.earlier
      ? this.rehash(this.earlier.hash(purpose, text))
      : keyedHash(this.keyFor(purpose), text);
  }

  /** Brings a hash of the generation before under this one, without knowing what was hashed. */
  rehash(earlierHash: string): string {
    return keyedHash(this.keyFor('rehash'), earlierHash);
  }

  /** Gives format byte, IV, tag and ciphertext. It opens only for the same company. */
  seal(companyId: string, value: unknown): Buffer {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.keyFor('storage'), iv).setAAD(
      Buffer.from(companyId),
    );
    const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
    return Buffer.concat([Buffer.of(FORMAT), iv, cipher.getAuthTag(), ciphertext]);
  }

  open(companyId: string, sealed: Buffer): unknown {
    const tagStart = 1 + IV_BYTES;
    const decipher = createDecipheriv(CIPHER, this.keyFor('storage'), sealed.subarray(1, tagStart))
      .setAAD(Buffer.from(companyId))
      .setAuthTag(sealed.subarray(tagStart, tagStart + TAG_BYTES));
    const ciphertext = sealed.subarray(tagStart + TAG_BYTES);
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString());
  }
}
