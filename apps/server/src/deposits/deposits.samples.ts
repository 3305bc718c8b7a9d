import { api } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import { cash } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

async function newDeposit({ owner, storeA: storeId, phone }: World) {
  await owner.call(api.switchDeal, { deal: 'deposit', on: true });
  const { id: customerId } = await owner.call(api.createCustomer, { storeId, name: '陈静' });
  return {
    depositId: randomUUID(),
    storeId,
    customerId,
    productId: phone.id,
    payment: cash(50000),
  };
}

async function deposit(world: World) {
  const input = await newDeposit(world);
  await world.owner.call(api.takeDeposit, input);
  return { depositId: input.depositId };
}

export default {
  takeDeposit: newDeposit,
  listDeposits: (world) => deposit(world).then(() => ({})),
  getDeposit: deposit,
  changeDeposit: async (world) => ({ ...(await deposit(world)), told: true }),
  refundDeposit: async (world) => ({ ...(await deposit(world)), reason: '不要了' }),
  payDepositBackByHand: async (world) => ({ ...(await deposit(world)), method: 'cash' }),
  retryDepositRefund: deposit,
} satisfies Samples;
