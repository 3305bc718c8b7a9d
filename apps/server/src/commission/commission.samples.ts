import { addMonths, api, monthOf } from '@phone-retail/core';
import { afterSale } from '../reports/reports.samples';
import type { Samples, World } from '../testing/samples';

const month = monthOf(new Date().toISOString());
const rule = ({ film }: World, from = month) =>
  ({
    appliesTo: 'product',
    subject: film.id,
    basis: 'each',
    rate: 100,
    validFrom: `${from}-01`,
  }) as const;
const ruleId = async (world: World) => ({
  ruleId: (await world.owner.call(api.createCommissionRule, rule(world))).id,
});

export default {
  listCommissionRules: (world) => ruleId(world).then(() => ({})),
  createCommissionRule: rule,
  endCommissionRule: async (world) => ({ ...(await ruleId(world)), validTo: '2099-01-01' }),
  deleteCommissionRule: ruleId,
  listEarners: afterSale({ month }),
  listCommissionLines: afterSale({ month }),
  async closeCommissionMonth(world) {
    const past = addMonths(month, -2);
    await world.owner.call(api.createCommissionRule, rule(world, past)).catch(() => {});
    return { month: past };
  },
} satisfies Samples;
