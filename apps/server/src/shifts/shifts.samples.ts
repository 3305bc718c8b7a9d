import { api } from '@phone-retail/core';
import type { Samples, World } from '../testing/samples';

const count = { cash: 50_000, leftInDrawer: 50_000 };

async function closing({ manager, storeA: storeId }: World) {
  const { number } = await manager.call(api.getOpenShift, { storeId });
  return { storeId, number, ...count };
}

const closed = async (world: World) => ({
  shiftId: (await world.manager.call(api.closeShift, await closing(world))).id,
});

export default {
  getOpenShift: ({ storeA }) => ({ storeId: storeA }),
  setShiftFloat: async (world) => {
    const { storeId, number } = await closing(world);
    return { storeId, number, amount: 50_000 };
  },
  moveCash: ({ storeA }) => ({ storeId: storeA, kind: 'cash_out', amount: 1200, reason: '快递费' }),
  closeShift: closing,
  listShifts: (world) => closed(world).then(() => ({ storeId: world.storeA })),
  getShift: closed,
  correctShiftCount: async (world) => ({ ...(await closed(world)), ...count, note: '点错了' }),
} satisfies Samples;
