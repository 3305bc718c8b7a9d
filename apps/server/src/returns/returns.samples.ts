import { api } from '@phone-retail/core';
import { cash, line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

async function request({ assistant, storeA, film }: World) {
  const order = await assistant.call(api.createOrder, {
    storeId: storeA,
    lines: [line(film)],
    payments: [cash(4900)],
  });
  return { orderId: order.id, lines: [{ orderLineId: order.lines[0].id, qty: 1 }] };
}

const refundId = async (world: World) => ({
  refundId: (await world.manager.call(api.createRefund, await request(world))).id,
});

export default {
  createRefund: request,
  refundEarlierSale: ({ storeA, film }) => ({
    storeId: storeA,
    productId: film.id,
    qty: 1,
    amount: 4900,
    method: 'cash',
    reason: '旧系统售出',
  }),
  listRefunds: (world) => refundId(world).then(() => ({})),
  getRefund: refundId,
  retryRefund: refundId,
  payRefundByHand: async (world) => ({ ...(await refundId(world)), method: 'cash' }),
} satisfies Samples;
