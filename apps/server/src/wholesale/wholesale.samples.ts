import { api } from '@phone-retail/core';
import { cash, line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';
import { openTradeAccount } from '../testing/trade';

const account = async (world: World) => ({ customerId: await openTradeAccount(world) });

async function debt(world: World) {
  const { customerId } = await account(world);
  const id = crypto.randomUUID();
  await world.owner.call(api.adjustAccount, {
    id,
    customerId,
    storeId: world.storeA,
    kind: 'opening',
    amount: 100,
  });
  return { customerId, entryId: id };
}

const debtor = async (world: World) => ({ customerId: (await debt(world)).customerId });

const newOrder = async (world: World) => ({
  ...(await account(world)),
  storeId: world.storeA,
  lines: [line(world.film)],
});

const order = async (world: World) => ({
  orderId: (await world.owner.call(api.createWholesaleOrder, await newOrder(world))).id,
});

export default {
  listTradeAccounts: (world) => account(world).then(() => ({})),
  getTradeAccount: debtor,
  saveTradeTerms: async (world) => ({
    ...(await account(world)),
    creditLimit: 100,
    termDays: 7,
    active: true,
  }),
  listAccountEntries: debtor,
  getAccountStatement: async (world) => ({
    ...(await debtor(world)),
    from: '2020-01-01',
    to: '2099-01-01',
  }),
  payOnAccount: async (world) => ({
    ...(await account(world)),
    storeId: world.storeA,
    ...cash(100),
  }),
  adjustAccount: async (world) => ({
    ...(await account(world)),
    storeId: world.storeA,
    kind: 'opening',
    amount: 100,
  }),
  reverseAccountEntry: async (world) => ({ ...(await debt(world)), reason: '录错了' }),
  createWholesaleOrder: newOrder,
  getOrderCredit: order,
  requestCredit: async (world) => ({ ...(await order(world)), amount: 100 }),
} satisfies Samples;
