import {
  Id,
  MINUTE,
  normalizeCode,
  Phone,
  Problem,
  type Api,
  type ParsedInputOf,
  type PinProof,
  type ReplyOf,
  type Session,
} from '@phone-retail/core';
import { sql } from 'kysely';
import {
  NO_COMPANY,
  runWork,
  type Command,
  type Services,
  type Visit,
  type Work,
} from '../platform';
import { renewRecoveryCode, replacePassword } from './credentials';
import { findDevice, type DeviceClaim } from './devices';
import { guess, type GuessLimit } from './guesses';
import { loadStaffMember } from './members';
import { hashPassword, hashRecoveryCode, passwordMatches } from './secrets';
import { openSession, openSessionOn, signOut } from './sessions';
import type { UserRow } from './tables';

interface Claim {
  companyCode: string;
  login: string;
  device?: DeviceClaim | undefined;
}

const LONGEST_WAIT = 15 * MINUTE;

/** An unknown code gives the id of no company, in which nothing is found. */
export async function companyIdOf({ database }: Services, code: string): Promise<string> {
  const { rows } = await database.transaction(NO_COMPANY, (db) =>
    sql<{
      id: string;
    }>`select id from company_directory() where code = ${normalizeCode(code)}`.execute(db),
  );
  return rows[0]?.id ?? NO_COMPANY;
}

function userByLogin({ db }: Work, login: string) {
  const users = db.from('users').selectAll();
  if (Id.safeParse(login).success) return users.where('id', '=', login).executeTakeFirst();
  const phone = Phone.safeParse(login).data;
  const matching = phone
    ? users.where('phone', '=', phone)
    : users.where('staffNo', '=', normalizeCode(login));
  return matching.executeTakeFirst();
}

export async function findUser(services: Services, { companyCode, login, device }: Claim) {
  const companyId = await companyIdOf(services, companyCode);
  return runWork(services, companyId, async (work) => ({
    companyId,
    user: await userByLogin(work, login),
    device: await findDevice(work, device?.credential),
  }));
}

/** The user whose secret this is. An unknown company, user or secret all get the same answer. */
async function authenticate(
  { services, ip }: Pick<Visit<unknown>, 'services' | 'ip'>,
  claim: Claim,
  isRight: (user: UserRow | undefined) => boolean | Promise<boolean>,
): Promise<UserRow> {
  const { companyId, user, device } = await findUser(services, claim);
  const account = user?.id ?? `${claim.companyCode} ${claim.login}`;
  // A device that the user has used counts apart, so that a stranger's guesses cannot lock them out.
  const limits: GuessLimit[] = device?.userIds.includes(account)
    ? [{ target: `${account} on ${device.id}`, free: 5, longestWaitMs: LONGEST_WAIT }]
    : [
        { target: ip, free: 50, longestWaitMs: LONGEST_WAIT },
        { target: account, free: 5, longestWaitMs: LONGEST_WAIT },
      ];
  const right = await guess({ services, companyId }, limits, () => isRight(user));
  if (!user || !right) throw new Problem('wrong_credentials');
  return user;
}

export async function signIn(visit: Visit<Session>, input: ParsedInputOf<Api['signIn']>) {
  const { id, companyId } = await authenticate(visit, input, (user) =>
    passwordMatches(input.password, user?.passwordHash),
  );
  return visit.command({ companyId, userId: id }, (work) => openSessionOn(work, id, input.device));
}

export async function recoverOwner(
  visit: Visit<ReplyOf<Api['recoverOwner']>>,
  input: ParsedInputOf<Api['recoverOwner']>,
) {
  const recoveryHash = hashRecoveryCode(input.recoveryCode);
  const { id, companyId } = await authenticate(
    visit,
    input,
    (user) => user?.recoveryHash === recoveryHash,
  );
  const passwordHash = await hashPassword(input.password);
  return visit.command({ companyId, userId: id }, async (work) => {
    replacePassword(work, id, passwordHash);
    return { ...(await openSessionOn(work, id, input.device)), ...renewRecoveryCode(work, id) };
  });
}

export async function switchUser(
  command: Command,
  { userId, storeId }: PinProof & { storeId: string },
) {
  const colleague = await loadStaffMember(command, userId);
  if (!colleague?.storeIds.includes(storeId)) throw new Problem('forbidden');
  signOut(command);
  return openSession(command, userId, command.actor.deviceId);
}
