import { can, DONE, Problem, type Api, type ParsedInputOf, type User } from '@phone-retail/core';
import { sql } from 'kysely';
import { BY_ID, found, newId, readPage, type Command, type Work } from '../platform';
import { replacePassword, updateUserRow } from './credentials';
import { assertWithin, hasAtLeast, loadStaffMember, members, toUser } from './members';
import { loadRole } from './roles';
import { signOutEverywhere } from './sessions';

type NewUser = Omit<ParsedInputOf<Api['createUser']>, 'password'>;

const FIRST_STAFF_NO = 1001;

export async function listUsers(command: Command, page: ParsedInputOf<Api['listUsers']>) {
  const storeIds = command.stores.covering();
  let users = command.db.from('users').selectAll();
  if (!can(command.actor, 'stores.all'))
    users = users.where(sql<boolean>`store_ids && ${storeIds}`);
  const { items, nextCursor } = await readPage(users, BY_ID, page);
  return { items: items.map(toUser), nextCursor };
}

export async function addUser(work: Work, fields: NewUser, passwordHash: string): Promise<User> {
  const { db } = work;
  db.lockName('staff');
  // Users are disabled but never deleted, so their count never gives a number twice.
  const { count } = await db
    .from('users')
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  const user = {
    ...fields,
    id: fields.id ?? newId(),
    companyId: work.companyId,
    staffNo: String(FIRST_STAFF_NO + count),
    active: fields.active ?? true,
    passwordHash,
    pinHash: null,
    recoveryHash: null,
  };
  db.insert('users', [user]);
  work.changed('colleagues', user.id);
  return toUser(user);
}

async function assertMayGrant(
  command: Command,
  { roleId, storeIds }: Pick<User, 'roleId' | 'storeIds'>,
) {
  const role = await loadRole(command, roleId);
  assertWithin(command.actor, role);
  if (role.key === 'owner' && !command.actor.isOwner) throw new Problem('beyond_own_rights');
  const own = command.stores.covering();
  if (storeIds.some((id) => !own.includes(id))) throw new Problem('beyond_own_rights');
  if (storeIds.length === 0 && !can(role, 'stores.all'))
    throw new Problem('invalid_input', { field: 'storeIds' });
}

/** Someone whose rights and stores all lie within the caller's. */
async function loadSubordinate(command: Command, userId: string) {
  const member = found(await loadStaffMember(command, userId));
  const own = command.stores.covering();
  if (member.storeIds.some((id) => !own.includes(id))) throw new Problem('forbidden');
  if (member.isOwner && !command.actor.isOwner) throw new Problem('beyond_own_rights');
  assertWithin(command.actor, member);
  return member;
}

export async function createUser(
  command: Command,
  input: ParsedInputOf<Api['createUser']>,
  passwordHash: string,
) {
  const { password: _password, ...fields } = input;
  await assertMayGrant(command, fields);
  return addUser(command, fields, passwordHash);
}

export async function updateUser(
  command: Command,
  { userId, ...edits }: ParsedInputOf<Api['updateUser']>,
) {
  const { db } = command;
  // One change of staff at a time, so that two owners cannot disable each other.
  db.lockName('staff');
  await loadSubordinate(command, userId);
  const before = await db
    .from('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const user = { ...before, ...edits };
  await assertMayGrant(command, user);

  if (user.roleId !== before.roleId) user.recoveryHash = null;
  updateUserRow(command, userId, user);
  // While disabled, their sessions stay to tell them why. They do not come back to life.
  if (user.active && !before.active) signOutEverywhere(command, userId);

  const owner = await members(command)
    .where('key', '=', 'owner')
    .where('active', '=', true)
    .executeTakeFirst();
  if (!owner) throw new Problem('last_owner');
  return toUser(user);
}

export async function resetPassword(
  command: Command,
  { userId }: { userId: string },
  passwordHash: string,
) {
  const { actor } = command;
  const member = await loadSubordinate(command, userId);
  // One's own password takes the current one, and an equal's takes an owner.
  if (userId === actor.userId || (!actor.isOwner && hasAtLeast(member, actor))) {
    throw new Problem('beyond_own_rights');
  }
  replacePassword(command, userId, passwordHash);
  return DONE;
}
