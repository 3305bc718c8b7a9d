import { api } from '@phone-retail/core';
import type { Samples, World } from '../testing/samples';

async function priceCut({ owner, storeA, phone, unique }: World) {
  await owner.call(api.switchDeal, { deal: 'price_protection', on: true });
  const { id: supplierId } = await owner.call(api.createSupplier, { name: `Supplier ${unique()}` });
  await owner.call(api.receiveStock, {
    storeId: storeA,
    supplierId,
    lines: [{ productId: phone.id, qty: 1, units: [{ sn: `PROTECTED${unique()}` }] }],
  });
  return {
    storeId: storeA,
    supplierId,
    productId: phone.id,
    wholeModel: true,
    day: '2099-01-01',
    time: '00:00',
  };
}

async function claim(world: World) {
  const cut = await priceCut(world);
  const { units } = await world.owner.call(api.findProtectedUnits, cut);
  return { ...cut, cut: 20000, unitIds: units.map(({ id }) => id) };
}

const protectionId = async (world: World) => ({
  protectionId: (await world.owner.call(api.claimPriceProtection, await claim(world))).id,
});

export default {
  findProtectedUnits: priceCut,
  claimPriceProtection: claim,
  listPriceProtections: (world) => protectionId(world).then(() => ({})),
  getPriceProtection: protectionId,
  reversePriceProtection: async (world) => ({
    ...(await protectionId(world)),
    reason: '供应商不认',
  }),
} satisfies Samples;
