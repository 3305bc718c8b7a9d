import * as z from 'zod';
import { Done, Id, PageQuery, pageOf, Percent, requiredText, text } from '../api/fields';
import { ApprovalType } from '../approvals/types';
import { route } from '../api/route';
import { secret } from '../api/visibility';
import { normalizeCode } from '../scan/codes';
import { PERMISSIONS, ROLE_KEYS } from './permissions';

export const Phone = z
  .string()
  .overwrite((typed) => normalizeCode(typed).replaceAll('-', '').replace(/^\+86/, ''))
  .regex(/^\+?\d{7,15}$/);
export const Password = secret(z.string().min(8).max(64));
export const Pin = secret(z.string().regex(/^\d{6}$/));

export const Store = z.object({
  id: Id,
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  active: z.boolean(),
});
export type Store = z.output<typeof Store>;

export const StoreFields = z.object({
  name: requiredText(40),
  address: text(120).optional(),
  phone: text(30).optional(),
  active: z.boolean().optional(),
});

export const RoleFields = z.object({
  name: requiredText(20),
  permissions: z.array(z.enum(PERMISSIONS)).max(100),
  maxDiscountPct: Percent,
});

export const Role = RoleFields.extend({ id: Id, key: z.enum(ROLE_KEYS).nullable() });
export type Role = z.output<typeof Role>;

/** What everyone may know of a fellow worker: enough to name a seller or ask for a PIN. */
export const Colleague = z.object({
  id: Id,
  name: z.string(),
  storeIds: z.array(Id),
  allStores: z.boolean(),
  active: z.boolean(),
  hasPin: z.boolean(),
  /** The types of request that they decide. */
  approves: z.array(ApprovalType),
});
export type Colleague = z.output<typeof Colleague>;

export const User = z.object({
  id: Id,
  companyId: Id,
  /** The short user ID (工号) that signs in as well as the phone number does. */
  staffNo: z.string(),
  name: z.string(),
  phone: z.string(),
  roleId: Id,
  storeIds: z.array(Id),
  active: z.boolean(),
  hasPin: z.boolean(),
});
export type User = z.output<typeof User>;

export const UserFields = z.object({
  name: requiredText(30),
  phone: Phone,
  roleId: Id,
  storeIds: z.array(Id).max(500),
  active: z.boolean().optional(),
});

export const staffRoutes = {
  listStores: route({
    method: 'GET',
    path: '/api/stores',
    summary: 'List the stores of the company',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(Store),
    topics: ['stores'],
  }),
  createStore: route({
    method: 'POST',
    path: '/api/stores',
    summary: 'Open a store',
    access: 'stores.manage',
    scope: 'company',
    input: StoreFields.extend({ id: Id.optional() }),
    reply: Store,
  }),
  updateStore: route({
    method: 'PATCH',
    path: '/api/stores/{storeId}',
    summary: 'Change or close a store',
    access: 'stores.manage',
    scope: 'own-stores',
    input: StoreFields.partial(),
    reply: Store,
  }),
  listRoles: route({
    method: 'GET',
    path: '/api/roles',
    summary: 'List the roles',
    access: 'signed-in',
    scope: 'company',
    input: PageQuery,
    reply: pageOf(Role),
    topics: ['roles'],
  }),
  createRole: route({
    method: 'POST',
    path: '/api/roles',
    summary: 'Add a role',
    access: 'roles.manage',
    scope: 'company',
    input: RoleFields.extend({ id: Id.optional() }),
    reply: Role,
  }),
  updateRole: route({
    method: 'PATCH',
    path: '/api/roles/{roleId}',
    summary: 'Change a role, with effect on the next request of each holder',
    access: 'roles.manage',
    scope: 'company',
    input: RoleFields.partial(),
    reply: Role,
  }),
  deleteRole: route({
    method: 'DELETE',
    path: '/api/roles/{roleId}',
    summary: 'Delete a role that is not built in and that nobody holds',
    access: 'roles.manage',
    scope: 'company',
    reply: Done,
  }),
  listUsers: route({
    method: 'GET',
    path: '/api/users',
    summary: "List the staff of the caller's stores",
    access: 'staff.passwords',
    scope: 'own-stores',
    input: PageQuery,
    reply: pageOf(User),
    topics: ['colleagues'],
  }),
  createUser: route({
    method: 'POST',
    path: '/api/users',
    summary: 'Add a member of staff',
    access: 'staff.manage',
    scope: 'own-stores',
    input: UserFields.extend({ id: Id.optional(), password: Password }),
    reply: User,
  }),
  updateUser: route({
    method: 'PATCH',
    path: '/api/users/{userId}',
    summary: 'Change or disable a member of staff',
    access: 'staff.manage',
    scope: 'own-stores',
    input: UserFields.partial(),
    reply: User,
  }),
  resetPassword: route({
    method: 'PUT',
    path: '/api/users/{userId}/password',
    summary: "Set someone else's password and sign them out everywhere",
    access: 'staff.passwords',
    scope: 'own-stores',
    input: z.object({ password: Password }),
    reply: Done,
  }),
};
