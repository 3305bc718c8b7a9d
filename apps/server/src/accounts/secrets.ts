import { normalizeCode } from '@phone-retail/core';
import bcrypt from 'bcrypt';
import { createHash } from 'node:crypto';
import { randomCode, type Vault } from '../platform';

const COST = 10;
// Compared against when there is no such user, so that the answer takes as long.
const NOBODY = `$2b$${COST}$${'.'.repeat(53)}`;

// bcrypt reads only 72 bytes, which 25 Chinese characters exceed.
const digest = (password: string) => createHash('sha256').update(password).digest('base64');

export const hashPassword = (password: string) => bcrypt.hash(digest(password), COST);

export const passwordMatches = (password: string, hash: string | undefined) =>
  bcrypt.compare(digest(password), hash ?? NOBODY);

/** No hash is slow enough for six digits, so this one needs a key that the database lacks. */
export const hashPin = (vault: Vault, userId: string, pin: string) =>
  vault.hash('pin', userId + pin);

export const newRecoveryCode = () => [4, 4, 4, 4, 4].map(randomCode).join('-');

export const hashRecoveryCode = (code: string) => digest(normalizeCode(code).replaceAll('-', ''));
