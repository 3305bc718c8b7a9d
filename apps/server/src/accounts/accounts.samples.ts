import { api } from '@phone-retail/core';
import { PASSWORD } from '../testing';
import type { Samples, World } from '../testing/samples';

const newRole = ({ unique }: World) => ({ name: unique(), permissions: [], maxDiscountPct: 0 });
const newUser = ({ unique, roles, storeA }: World) => ({
  name: 'New',
  phone: `139${unique()}`,
  password: PASSWORD,
  roleId: roles.assistant,
  storeIds: [storeA],
});
const roleId = async (world: World) => (await world.owner.call(api.createRole, newRole(world))).id;
const userId = async (world: World) => (await world.owner.call(api.createUser, newUser(world))).id;

export default {
  async switchUser({ assistant, storeA }) {
    await assistant.call(api.setPin, { currentPassword: PASSWORD, pin: '135790' });
    return { storeId: storeA, userId: assistant.id, pin: '135790' };
  },
  signOut: () => ({}),
  getProfile: () => ({}),
  changePassword: () => ({ currentPassword: PASSWORD, password: PASSWORD }),
  setPin: () => ({ currentPassword: PASSWORD, pin: '135790' }),
  renewRecoveryCode: () => ({ currentPassword: PASSWORD }),
  listDevices: () => ({}),
  revokeDevice: async ({ signIn, assistant }) => ({
    deviceId: (await signIn(assistant.user.phone)).device.id,
  }),
  listStores: () => ({}),
  createStore: ({ unique }) => ({ name: unique() }),
  updateStore: ({ storeA, unique }) => ({ storeId: storeA, address: unique() }),
  listRoles: () => ({}),
  createRole: newRole,
  updateRole: async (world) => ({ roleId: await roleId(world), maxDiscountPct: 1 }),
  deleteRole: async (world) => ({ roleId: await roleId(world) }),
  listUsers: () => ({}),
  createUser: newUser,
  updateUser: async (world) => ({ userId: await userId(world), active: false }),
  resetPassword: async (world) => ({ userId: await userId(world), password: PASSWORD }),
} satisfies Samples;
