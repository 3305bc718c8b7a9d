import { DAY, DONE, Problem, SECOND, type Profile, type Session } from '@phone-retail/core';
import {
  after,
  anyOf,
  found,
  newId,
  runWork,
  type Chore,
  type Command,
  type Services,
  type Work,
} from '../platform';
import { claimDevice, noteUse, type DeviceClaim } from './devices';
import { loadStaffMember, toUser, withLiveRights, type StaffMember } from './members';
import type { SessionRow } from './tables';
import { readReference, signAccessToken, signReference } from './tokens';

const ROTATION_GRACE = 60 * SECOND;
const IDLE_LIFE = 60 * DAY;

export async function loadProfile(
  work: Work,
  userId: string,
  storeIds: readonly string[],
): Promise<Profile> {
  const { db } = work;
  const [company, user, stores] = await Promise.all([
    db.from('companies').selectAll().executeTakeFirstOrThrow(),
    db.from('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(),
    db
      .from('stores')
      .selectAll()
      .where('id', '=', anyOf(storeIds))
      .where('active', '=', true)
      .orderBy('id')
      .execute(),
  ]);
  const role = await db
    .from('roles')
    .selectAll()
    .where('id', '=', user.roleId)
    .executeTakeFirstOrThrow();
  return {
    company: { ...company, id: work.companyId },
    user: toUser(user),
    role: withLiveRights(role),
    stores,
  };
}

async function activeMember(work: Work, userId: string): Promise<StaffMember> {
  const member = found(await loadStaffMember(work, userId));
  if (!member.active) throw new Problem('account_disabled');
  return member;
}

async function issueTokens(work: Work, session: SessionRow, member: StaffMember): Promise<Session> {
  const { companyId, services } = work;
  const { id, userId, deviceId, generation } = session;
  if (deviceId) noteUse(work, deviceId, member);

  const profile = await loadProfile(work, userId, member.storeIds);
  const { roleId, storeIds } = profile.user;
  return {
    ...profile,
    accessToken: await signAccessToken(services, {
      sub: userId,
      companyId,
      roleId,
      storeIds,
      sid: id,
    }),
    refreshToken: signReference(services.vault, 'refresh-token', { companyId, id }, generation),
  };
}

export async function openSession(
  work: Work,
  userId: string,
  deviceId: string | null,
): Promise<Session> {
  const member = await activeMember(work, userId);
  const session = { id: newId(), userId, deviceId, generation: 0, rotatedAt: work.now };
  work.db.insert('sessions', [session]);
  return issueTokens(work, session, member);
}

export async function openSessionOn(work: Work, userId: string, claim: DeviceClaim | undefined) {
  const device = claim && (await claimDevice(work, claim));
  return { ...(await openSession(work, userId, device?.id ?? null)), device };
}

/** The token before the newest gets the newest again, so a lost reply or a second tab does no harm. */
export function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const token = readReference(services.vault, 'refresh-token', refreshToken);
  if (!token) throw new Problem('unauthenticated');

  return runWork(services, token.companyId, async (work) => {
    const { db, now } = work;
    let session = await db
      .from('sessions')
      .selectAll()
      .where('id', '=', token.id)
      .forUpdate()
      .executeTakeFirst();
    if (!session) throw new Problem('unauthenticated');

    const age = Date.parse(now) - Date.parse(session.rotatedAt);
    const isPrevious = token.generation === session.generation - 1 && age <= ROTATION_GRACE;
    if (!isPrevious) {
      // A token can be ahead of the row only when the database has been restored from a backup.
      if (token.generation < session.generation || age > IDLE_LIFE)
        throw new Problem('unauthenticated');
      session = { ...session, generation: token.generation + 1, rotatedAt: now };
      db.send(db.update('sessions').set(session).where('id', '=', session.id));
    }
    return issueTokens(work, session, await activeMember(work, session.userId));
  });
}

export function signOut(command: Command) {
  const { db, actor } = command;
  db.send(db.remove('sessions').where('id', '=', actor.sessionId));
  command.changed('sessions', actor.userId);
  return DONE;
}

export function signOutEverywhere(work: Work, userId: string, exceptSessionId?: string): void {
  const sessions = work.db.remove('sessions').where('userId', '=', userId);
  work.db.send(exceptSessionId ? sessions.where('id', '<>', exceptSessionId) : sessions);
  work.changed('sessions', userId);
}

export const forgetIdleSessions: Chore = (services, companyId) =>
  runWork(services, companyId, ({ db, now }) => {
    db.send(db.remove('sessions').where('rotatedAt', '<', after(now, -IDLE_LIFE)));
  });
