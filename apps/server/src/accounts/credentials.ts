import { DAY, DONE, MINUTE, Problem, type PinProof } from '@phone-retail/core';
import { runWork, type Command, type Preparation, type Work } from '../platform';
import { guess } from './guesses';
import {
  hashPassword,
  hashPin,
  hashRecoveryCode,
  newRecoveryCode,
  passwordMatches,
} from './secrets';
import { signOutEverywhere } from './sessions';
import type { UserRow } from './tables';

const readUser = ({ services, companyId }: Preparation, userId: string) =>
  runWork(services, companyId, ({ db }) =>
    db
      .from('users')
      .selectAll()
      .where('id', '=', userId)
      .where('active', '=', true)
      .executeTakeFirst(),
  );

export function updateUserRow(work: Work, userId: string, changes: Partial<UserRow>): void {
  work.db.send(work.db.update('users').set(changes).where('id', '=', userId));
  work.changed('colleagues', userId);
}

/** A new PIN starts a new count of guesses, which is the way out for someone who is locked out. */
export async function checkPin(preparation: Preparation, { userId, pin }: PinProof): Promise<void> {
  const user = await readUser(preparation, userId);
  const { pinHash } = user ?? {};
  const limit = { target: `pin ${pinHash}`, free: 5, longestWaitMs: DAY };
  const isRight = () => hashPin(preparation.services.vault, userId, pin) === pinHash;
  if (!pinHash || !(await guess(preparation, [limit], isRight))) throw new Problem('wrong_pin');
}

/** Whoever finds a till signed in cannot take over the account. */
export async function checkOwnPassword(
  preparation: Preparation,
  input: { currentPassword: string },
) {
  const { userId } = preparation.actor;
  const user = await readUser(preparation, userId);
  const limit = { target: `own password ${userId}`, free: 5, longestWaitMs: 15 * MINUTE };
  const isRight = () => passwordMatches(input.currentPassword, user?.passwordHash);
  if (!(await guess(preparation, [limit], isRight))) throw new Problem('wrong_password');
}

export const prepareNewPassword = (_: unknown, input: { password: string }) =>
  hashPassword(input.password);

export function changeOwnPassword(command: Command, passwordHash: string) {
  const { userId, sessionId } = command.actor;
  updateUserRow(command, userId, { passwordHash });
  signOutEverywhere(command, userId, sessionId);
  return DONE;
}

/** For a password that was lost or leaked: whoever knew it is signed out, and the PIN goes too. */
export function replacePassword(work: Work, userId: string, passwordHash: string): void {
  updateUserRow(work, userId, { passwordHash, pinHash: null });
  signOutEverywhere(work, userId);
}

export function setOwnPin(command: Command, { pin }: { pin: string }) {
  const { userId } = command.actor;
  updateUserRow(command, userId, { pinHash: hashPin(command.services.vault, userId, pin) });
  return DONE;
}

export function renewRecoveryCode(work: Work, userId: string) {
  const recoveryCode = newRecoveryCode();
  updateUserRow(work, userId, { recoveryHash: hashRecoveryCode(recoveryCode) });
  return { recoveryCode };
}
