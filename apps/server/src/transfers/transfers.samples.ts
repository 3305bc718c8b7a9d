import { api } from '@phone-retail/core';
import { line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

/** Store B plays the outsider, so the other end is a third store. */
async function storeC({ owner }: World) {
  const name = 'Transfer partner';
  const { items } = await owner.call(api.listStores, { limit: 200 });
  return (
    items.find((store) => store.name === name) ?? (await owner.call(api.createStore, { name }))
  ).id;
}

const request = async (world: World) => ({
  fromStoreId: world.storeA,
  toStoreId: await storeC(world),
  lines: [line(world.film)],
});

async function transfer(world: World, dispatch: boolean) {
  const asked = { ...(await request(world)), dispatch };
  return { transferId: (await world.manager.call(api.createTransfer, asked)).id };
}

const step = (dispatch: boolean) => async (world: World) => ({
  ...(await transfer(world, dispatch)),
  lines: [line(world.film)],
});

export default {
  createTransfer: request,
  listTransfers: (world) => transfer(world, true).then(() => ({})),
  getTransfer: (world) => transfer(world, true),
  cancelTransfer: (world) => transfer(world, false),
  dispatchTransfer: step(false),
  receiveTransfer: step(true),
  recallTransfer: step(true),
  writeOffTransfer: async (world) => ({ ...(await transfer(world, true)), reason: '快递丢件' }),
} satisfies Samples;
