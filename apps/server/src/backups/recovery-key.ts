import { bech32 } from '@scure/base';
import { OperatorError } from '../host';
import type { Vault } from '../platform';
import type { Backups } from './context';

const PREFIX = 'AGE-SECRET-KEY-';

/**
 * The age identity that opens the backups. It is derived from the master key, so that every server
 * has it for the restore drill, and a rotation replaces it.
 */
export const recoveryKeyOf = (vault: Vault): string =>
  bech32.encodeFromBytes(PREFIX, vault.keyFor('recovery-key')).toUpperCase();

/** Finds the key in what was typed or saved, however it was spaced or broken into lines. */
export function readRecoveryKey(text: string): string {
  const [key] = /AGE-SECRET-KEY-1\w{58}/.exec(text.replace(/[\s\0]/g, '').toUpperCase()) ?? [];
  if (key && bech32.decodeUnsafe(key)) return key;
  throw new OperatorError(
    key
      ? 'The recovery key has a mistyped character. Check it against your copy.'
      : `That is not a recovery key. One starts with ${PREFIX}1 and has 74 characters.`,
  );
}

const fingerprintOf = (vault: Vault) => vault.keyFor('recovery-key-fingerprint').toString('hex');

export async function isRecoveryKeySaved({ inBooks, vault }: Backups): Promise<boolean> {
  const saved = await inBooks((db) => db.from('savedRecoveryKeys').select('fingerprint').execute());
  return saved.some(({ fingerprint }) => fingerprint === fingerprintOf(vault));
}

export async function noteRecoveryKeySaved({ inBooks, vault }: Backups): Promise<void> {
  await inBooks((db) =>
    db
      .insertInto('savedRecoveryKeys')
      .values({ fingerprint: fingerprintOf(vault) })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
