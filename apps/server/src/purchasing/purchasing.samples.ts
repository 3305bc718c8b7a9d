import { api } from '@phone-retail/core';
import { I1 } from '../testing';
import { line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const reason = '录错了';

const supplierId = async ({ owner, unique }: World) => ({
  supplierId: (await owner.call(api.createSupplier, { name: `Supplier ${unique()}` })).id,
});

const delivery = async (world: World) => ({
  ...(await supplierId(world)),
  storeId: world.storeA,
  lines: [line(world.film)],
});

const receiptId = async (world: World) => ({
  receiptId: (await world.owner.call(api.receiveStock, await delivery(world))).id,
});

async function payment(world: World) {
  const supplier = await supplierId(world);
  const id = crypto.randomUUID();
  await world.owner.call(api.settleWithSupplier, { ...supplier, id, amount: 100 });
  return { ...supplier, entryId: id };
}

export default {
  receiveStock: delivery,
  findUnitsOnFile: () => ({ codes: I1 }),
  returnToSupplier: delivery,
  listStockReceipts: (world) => receiptId(world).then(() => ({})),
  getStockReceipt: receiptId,
  listStockReceiptLines: receiptId,
  async correctReceiptLine(world) {
    const receipt = await receiptId(world);
    const { items } = await world.owner.call(api.listStockReceiptLines, receipt);
    return { ...receipt, lineId: items[0].id, unitCost: 900, reason };
  },
  correctReceiptSupplier: async (world) => ({
    ...(await receiptId(world)),
    ...(await supplierId(world)),
    reason,
  }),
  reverseStockReceipt: async (world) => ({ ...(await receiptId(world)), reason }),
  listSuppliers: (world) => supplierId(world).then(() => ({})),
  getSupplier: supplierId,
  createSupplier: ({ unique }) => ({ name: `Supplier ${unique()}` }),
  updateSupplier: async (world) => ({ ...(await supplierId(world)), contact: '陈经理' }),
  getStatement: async (world) => ({ supplierId: (await payment(world)).supplierId }),
  settleWithSupplier: async (world) => ({ ...(await supplierId(world)), amount: 100 }),
  reverseSettlement: async (world) => ({ ...(await payment(world)), reason }),
} satisfies Samples;
