import { addDays, api, monthOf } from '@phone-retail/core';
import { cash, line } from '../testing/fixtures';
import type { Samples, World } from '../testing/samples';

const today = new Date().toISOString().slice(0, 10);
const period = { from: addDays(today, -1), to: addDays(today, 1) };
export const afterSale =
  <Input>(input: Input) =>
  ({ assistant, storeA, film }: World) =>
    assistant
      .call(api.createOrder, { storeId: storeA, lines: [line(film)], payments: [cash(4900)] })
      .then(() => input);
const target = ({ storeA, assistant }: World) => ({
  month: monthOf(today),
  storeId: storeA,
  userId: assistant.id,
  amount: 100,
});

export default {
  getTakings: ({ storeA }) => ({ storeId: storeA }),
  getSalesSummary: afterSale(period),
  listSales: afterSale({ ...period, by: 'staff' as const }),
  listReportOrders: afterSale(period),
  getStockReport: () => ({}),
  listTargets: (world) =>
    world.owner.call(api.setTarget, target(world)).then(() => ({ month: monthOf(today) })),
  setTarget: target,
} satisfies Samples;
