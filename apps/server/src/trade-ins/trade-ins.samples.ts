import { api } from '@phone-retail/core';
import { photo } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

async function offer({ owner, storeA: storeId, unique }: World) {
  await owner.call(api.switchDeal, { deal: 'trade_in', on: true });
  const { id: customerId } = await owner.call(api.createCustomer, { storeId, name: '卖家' });
  const phone = { model: 'iPhone 13', imei: `USED${unique()}`, grade: 'B' } as const;
  return { ...phone, storeId, customerId, price: 80000, resalePrice: 119900 };
}

const tradeInId = async (world: World) => ({
  tradeInId: (await world.owner.call(api.takeTradeIn, await offer(world))).id,
});
const upload = async (world: World) => ({ ...(await tradeInId(world)), image: await photo() });

export default {
  getTradeInLimit: () => ({}),
  setTradeInLimit: () => ({ limit: 150000 }),
  takeTradeIn: offer,
  listTradeIns: (world) => tradeInId(world).then(() => ({})),
  getTradeIn: tradeInId,
  payOutTradeIn: async (world) => ({ ...(await tradeInId(world)), method: 'cash', amount: 80000 }),
  handBackTradeIn: async (world) => ({ ...(await tradeInId(world)), reason: '顾客反悔' }),
  addTradeInPhoto: upload,
  async getTradeInPhoto(world) {
    const added = await upload(world);
    const { id } = await world.owner.call(api.addTradeInPhoto, added);
    return { tradeInId: added.tradeInId, photoId: id };
  },
} satisfies Samples;
