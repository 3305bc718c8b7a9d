import { randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Rises with time, so that new rows go to the end of their index. */
export const newId = (): string => v7();

// Without 0, 1, I and O, which people confuse when they read a code out.
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** One character for each byte. There are 32 of them, so all are equally likely. */
export const readableCode = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => READABLE[byte % READABLE.length]).join('');

export const randomCode = (length: number): string => readableCode(randomBytes(length));
