import { api } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import type { Samples, World } from '../testing/samples';

const newCustomer = ({ storeA, unique }: World) => ({
  storeId: storeA,
  name: '陈静',
  phone: `137${unique()}`,
});
export const customerId = async (world: World) => ({
  customerId: (await world.owner.call(api.createCustomer, newCustomer(world))).id,
});
export const tagId = async ({ owner, unique }: World) => ({
  tagId: (await owner.call(api.createTag, { name: unique() })).id,
});
const someCustomer = (world: World) => customerId(world).then(() => ({}));

export default {
  listCustomers: someCustomer,
  exportCustomers: someCustomer,
  getCustomer: customerId,
  createCustomer: newCustomer,
  uploadCustomer: (world) => ({
    ...newCustomer(world),
    format: 1,
    id: randomUUID(),
    authorId: world.me.id,
    deviceTime: new Date().toISOString(),
  }),
  updateCustomer: async (world) => ({ ...(await customerId(world)), member: false }),
  mergeCustomer: async (world) => ({
    ...(await customerId(world)),
    duplicateId: (await customerId(world)).customerId,
  }),
  eraseCustomer: customerId,
  listPoints: customerId,
  adjustPoints: async (world) => ({ ...(await customerId(world)), points: 10, note: '补偿' }),
  getPointsRule: () => ({}),
  savePointsRule: () => ({ earnEvery: 100, pointValue: 1 }),
  listTags: (world) => tagId(world).then(() => ({})),
  createTag: ({ unique }) => ({ name: unique() }),
  updateTag: async (world) => ({ ...(await tagId(world)), name: world.unique() }),
  deleteTag: tagId,
  assignTag: async (world) => ({
    ...(await tagId(world)),
    customerIds: [(await customerId(world)).customerId],
  }),
  countCustomers: () => ({
    rule: { brand: '华为', minSpent: 1, idleDays: 1, phoneMonthsFrom: 22 },
  }),
} satisfies Samples;
