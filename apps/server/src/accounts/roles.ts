import {
  DONE,
  Problem,
  withNeeded,
  type Api,
  type ParsedInputOf,
  type Role,
} from '@phone-retail/core';
import { BY_ID, found, newId, readPage, type Command, type Work } from '../platform';
import { assertWithin, withLiveRights } from './members';

export async function loadRole({ db }: Work, id: string): Promise<Role> {
  return withLiveRights(
    found(await db.from('roles').selectAll().where('id', '=', id).forUpdate().executeTakeFirst()),
  );
}

const holdersOf = ({ db }: Work, roleId: string) =>
  db.from('users').select('id').where('roleId', '=', roleId).execute();

export async function listRoles({ db }: Work, page: ParsedInputOf<Api['listRoles']>) {
  const { items, nextCursor } = await readPage(db.from('roles').selectAll(), BY_ID, page);
  return { items: items.map(withLiveRights), nextCursor };
}

export function createRole(command: Command, input: ParsedInputOf<Api['createRole']>) {
  const role = {
    ...input,
    id: input.id ?? newId(),
    key: null,
    permissions: withNeeded(input.permissions),
  };
  assertWithin(command.actor, role);
  command.db.insert('roles', [role]);
  command.changed('roles', role.id);
  return role;
}

export async function updateRole(
  command: Command,
  { roleId, ...edits }: ParsedInputOf<Api['updateRole']>,
) {
  const before = await loadRole(command, roleId);
  if (before.key === 'owner') throw new Problem('role_fixed');
  const role = {
    ...before,
    ...edits,
    permissions: withNeeded(edits.permissions ?? before.permissions),
  };
  assertWithin(command.actor, before);
  assertWithin(command.actor, role);

  command.db.send(command.db.update('roles').set(role).where('id', '=', roleId));
  command.changed('roles', roleId);
  for (const holder of await holdersOf(command, roleId)) command.changed('colleagues', holder.id);
  return role;
}

export async function deleteRole(command: Command, { roleId }: { roleId: string }) {
  const role = await loadRole(command, roleId);
  if (role.key) throw new Problem('role_fixed');
  assertWithin(command.actor, role);
  if ((await holdersOf(command, roleId)).length > 0) throw new Problem('role_in_use');

  command.db.send(command.db.remove('roles').where('id', '=', roleId));
  command.changed('roles', roleId);
  return DONE;
}
