import {
  BUILT_IN_ROLES,
  ApprovalType,
  can,
  DECIDED_WITH,
  Problem,
  type Colleague,
  type Permission,
  type Rights,
  type Role,
  type User,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { readSelection, type Collection, type Work } from '../platform';
import type { UserRow } from './tables';

/** The owner's rights come from the code, so that a new permission needs no migration. */
export const withLiveRights = <R extends Pick<Role, 'key' | 'permissions'>>(role: R): R =>
  role.key === 'owner' ? { ...role, permissions: [...BUILT_IN_ROLES.owner.permissions] } : role;

export const toUser = (row: UserRow): User => ({ ...row, hasPin: row.pinHash !== null });

/** A user with the rights and stores that they really have. */
export interface StaffMember extends Rights {
  id: string;
  active: boolean;
  isOwner: boolean;
  storeIds: readonly string[];
}

const usersWithRoles = ({ db }: Pick<Work, 'db'>) =>
  db
    .from('users')
    .innerJoin('roles', (join) =>
      join.onRef('roles.companyId', '=', 'users.companyId').onRef('roles.id', '=', 'users.roleId'),
    )
    .select(['users.id', 'users.active', 'key', 'maxDiscountPct'])
    // Every request reads these lists, and JSON is parsed far quicker than an array's text.
    .select(sql<Permission[]>`to_json(permissions)`.as('permissions'));

export const members = (work: Pick<Work, 'db'>) =>
  usersWithRoles(work).select(
    sql<string[]>`to_json(case when key = 'owner' or 'stores.all' = any(permissions)
      then array(select id from stores where company_id = users.company_id)
      else users.store_ids end)`.as('reach'),
  );

type MemberRow = Awaited<ReturnType<ReturnType<typeof members>['execute']>>[number];

export function toMember(row: MemberRow): StaffMember {
  const { id, active, key, permissions, maxDiscountPct, reach } = withLiveRights(row);
  return { id, active, isOwner: key === 'owner', permissions, maxDiscountPct, storeIds: reach };
}

export async function loadStaffMember(
  work: Work,
  userId: string,
): Promise<StaffMember | undefined> {
  const row = await members(work).where('users.id', '=', userId).executeTakeFirst();
  return row && toMember(row);
}

export const hasAtLeast = (holder: Rights, other: Rights): boolean =>
  holder.maxDiscountPct >= other.maxDiscountPct &&
  other.permissions.every((permission) => can(holder, permission));

/** Nobody grants, or lays hands on, more than they have themselves. */
export function assertWithin(holder: Rights, other: Rights): void {
  if (!hasAtLeast(holder, other)) throw new Problem('beyond_own_rights');
}

export const colleagueCollection: Collection<'colleagues'> = {
  name: 'colleagues',
  async read(work, _storeId, selection) {
    const query = usersWithRoles(work).select(['users.name', 'users.storeIds', 'pinHash']);
    const rows = await readSelection(query, 'users.id', selection);
    return rows.map(withLiveRights).map((row): Colleague => ({
      ...row,
      hasPin: row.pinHash !== null,
      allStores: can(row, 'stores.all'),
      approves: ApprovalType.options.filter((type) => can(row, DECIDED_WITH[type])),
    }));
  },
};
