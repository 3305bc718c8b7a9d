import { randomInt } from 'node:crypto';
import { v7 } from 'uuid';

/** Rises with time, so that new rows go to the end of their index. */
export const newId = (): string => v7();

// Without 0, 1, I and O, which people confuse when they read a code out.
const READABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const randomCode = (length: number): string =>
  Array.from({ length }, () => READABLE[randomInt(READABLE.length)]).join('');
