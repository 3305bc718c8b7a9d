import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT = 1;
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts and hashes with keys derived from the master key, which the database never holds. */
export class Vault {
  private readonly keys = new Map<string, Buffer>();

  constructor(private readonly masterKey: Buffer) {}

  keyFor(purpose: string): Buffer {
    let key = this.keys.get(purpose);
    if (!key) {
      key = Buffer.from(hkdfSync('sha256', this.masterKey, '', purpose, 32));
      this.keys.set(purpose, key);
    }
    return key;
  }

  /** A keyed hash, which cannot be guessed from the database alone. */
  hash(purpose: string, text: string): string {
    return createHmac('sha256', this.keyFor(purpose)).update(text).digest('base64url');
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
