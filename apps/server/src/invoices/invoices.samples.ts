import { api } from '@phone-retail/core';
import { setTimeout as sleep } from 'node:timers/promises';
import { cash, line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const buyer = { kind: 'person', name: '陈晓' } as const;
const account = ({ server }: World) => ({ ...server.nuonuo.account, taxRate: 13 as const });
const setUp = (world: World) =>
  world.owner.call(api.saveInvoiceAccount, account(world)).then(() => ({}));

/** Waits for the jobs, which would otherwise change the books while a test watches them. */
async function settled({ server, owner }: World) {
  for (let tries = 0; tries < 150; tries++) {
    await server.hurryJobs();
    if ((await owner.call(api.listInvoices, { status: 'pending' })).items.length === 0) return;
    await sleep(100);
  }
  throw new Error('An invoice is still pending');
}

async function request(world: World) {
  await settled(world);
  await setUp(world);
  const { assistant, storeA, film } = world;
  const order = await assistant.call(api.createOrder, {
    storeId: storeA,
    lines: [line(film)],
    payments: [cash(4900)],
  });
  return { orderId: order.id, buyer };
}

async function issued(world: World) {
  const { id } = await world.assistant.call(api.issueInvoice, await request(world));
  await settled(world);
  return { invoiceId: id };
}

export default {
  getInvoicing: setUp,
  getInvoiceSettings: setUp,
  saveInvoiceAccount: account,
  testInvoiceAccount: setUp,
  retireInvoiceAccount: setUp,
  saveCategoryTax: () => ({ category: '服务', taxRate: 6 }),
  getOrderInvoices: async (world) => ({ orderId: (await request(world)).orderId }),
  issueInvoice: request,
  retryInvoice: issued,
  correctInvoice: async (world) => ({ ...(await issued(world)), reason: '抬头有误' }),
  listInvoices: (world) => issued(world).then(() => ({})),
} satisfies Samples;
