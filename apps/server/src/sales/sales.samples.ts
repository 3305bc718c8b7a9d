import { api } from '@phone-retail/core';
import { samplePaymentCode } from '@phone-retail/stand-ins';
import { randomUUID } from 'node:crypto';
import { I1, PASSWORD } from '../testing';
import { cash, line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const aFilm = ({ storeA, film }: World) => ({ storeId: storeA, lines: [line(film)] });
const open = (world: World, more = {}) =>
  world.assistant.call(api.createOrder, { ...aFilm(world), ...more });
const orderId = async (world: World, more = {}) => ({ orderId: (await open(world, more)).id });

async function approvalId(world: World) {
  const order = await open(world, { lines: [line(world.phone, { imei: I1, discountPct: 10 })] });
  return { approvalId: order.approvalId };
}

async function flagId(world: World) {
  await open(world, { lines: [line(world.cable)], payments: [cash(3900)], acceptShortStock: true });
  return { flagId: (await world.owner.call(api.listFlags, {})).items[0].id };
}

const accountId = async ({ owner, server, storeA }: World) => ({
  accountId: (
    await owner.call(api.saveWechatAccount, { ...server.wechat.account, storeId: storeA })
  ).id,
});

const queued = ({ storeA, film, assistant }: World) => ({
  format: 1 as const,
  id: randomUUID(),
  number: 'K7M2-0001',
  storeId: storeA,
  authorId: assistant.id,
  deviceTime: new Date().toISOString(),
  lines: [line(film, { name: film.name, listPrice: 4900 })],
  payments: [cash(4900, { id: randomUUID() })],
});

async function failedPayment(world: World) {
  const order = await open(world, {
    payments: [{ method: 'alipay', amount: 4900, authCode: samplePaymentCode('fail') }],
  });
  return { paymentId: order.payments[0].id };
}

export default {
  createOrder: (world) => ({ ...aFilm(world), payments: [cash(4900)] }),
  saveOrder: async (world) => ({ ...aFilm(world), ...(await orderId(world)) }),
  listOrders: (world) => open(world).then(() => ({})),
  getOrder: orderId,
  payOrder: async (world) => ({ ...(await orderId(world)), ...cash(4900) }),
  voidOrder: orderId,
  async deleteDraft(world) {
    const draft = await world.me
      .call(api.createOrder, { ...aFilm(world), draft: true })
      .catch(() => open(world, { draft: true }));
    return { orderId: draft.id };
  },
  uploadSale: queued,
  uploadDraft: queued,
  uploadPayment: async (world) => ({
    ...queued(world),
    id: (await open(world)).id,
    payment: cash(100, { id: randomUUID() }),
  }),
  correctOrder: async (world) => ({
    ...(await orderId(world, { payments: [cash(4900)] })),
    change: { kind: 'salesperson', salespersonId: world.manager.id },
    reason: '选错了导购',
  }),
  listCorrections: orderId,
  listFlags: (world) => flagId(world).then(() => ({})),
  settleFlag: async (world) => ({ ...(await flagId(world)), action: 'accept' }),

  // Approvals and payments know nothing of orders, so their samples are made here.
  listApprovals: (world) => approvalId(world).then(() => ({})),
  getApproval: approvalId,
  decideApproval: async (world) => ({ ...(await approvalId(world)), status: 'approved' }),
  async decideApprovalByPin(world) {
    await world.manager.call(api.setPin, { currentPassword: PASSWORD, pin: '482913' });
    return {
      ...(await approvalId(world)),
      status: 'approved',
      approver: { userId: world.manager.id, pin: '482913' },
    };
  },
  getPayment: failedPayment,
  cancelPayment: failedPayment,
  abandonPayment: async (world) => ({
    ...(await failedPayment(world)),
    reason: '商户后台查无此单',
  }),
  listPaymentAccounts: () => ({}),
  saveAlipayAccount: ({ server }) => server.alipay.account,
  saveWechatAccount: ({ server, storeA }) => ({ ...server.wechat.account, storeId: storeA }),
  saveTerminalAccount: ({ server, storeA }) => ({ ...server.terminal.account, storeId: storeA }),
  testPaymentAccount: accountId,
  retirePaymentAccount: accountId,
} satisfies Samples;
