import { api } from '@phone-retail/core';
import { randomUUID } from 'node:crypto';
import type { Samples, World } from '../testing/samples';

/** A count of a new category, whose one phone is missing. */
async function count({ owner, me, storeA: storeId, receive, server, unique }: World) {
  const category = unique();
  const phone = await owner.call(api.createProduct, {
    name: '样机',
    sku: category,
    category,
    serialTracked: true,
    retailPrice: 299900,
    cost: 265000,
  });
  await receive(phone, [`SN${category}`]);
  const { id, number } = await owner.call(api.openStocktake, { storeId, category });
  const countedAt = server.clock.now().toISOString();
  return {
    format: 1 as const,
    id: randomUUID(),
    stocktakeId: id,
    number,
    storeId,
    authorId: me.id,
    deviceTime: countedAt,
    entries: [{ id: randomUUID(), kind: 'total' as const, productId: phone.id, qty: 0, countedAt }],
  };
}

async function counted(world: World) {
  const upload = await count({ ...world, me: world.owner });
  await world.owner.upload(api.uploadCount, upload);
  return { stocktakeId: upload.stocktakeId };
}

export default {
  openStocktake: ({ storeA, unique }) => ({ storeId: storeA, category: unique() }),
  listStocktakes: (world) => counted(world).then(() => ({})),
  getStocktake: counted,
  listStocktakeLines: counted,
  listCounts: counted,
  uploadCount: count,
  submitStocktake: counted,
  reopenStocktake: counted,
  cancelStocktake: counted,
} satisfies Samples;
