import { useLingui } from '@lingui/react/macro';
import {
  accessoriesPerPhone,
  averageTicket,
  countsOrders,
  formatMoney,
  type DrillDown,
  type Figures,
  type Grouping,
} from '@phone-retail/core';
import { useDealOn } from '@/areas/deals';
import { useCan } from '@/data';

export interface Measure {
  label: string;
  of: (figures: Figures) => number;
  format: (value: number) => string;
  /** The orders that make it up. Without it, all that were paid or refunded. */
  only?: DrillDown['only'];
  /** A rise in it is bad news. */
  isOutgoing?: boolean;
}

const money = (label: string, of: Measure['of'], more?: Partial<Measure>): Measure => ({
  label,
  of,
  format: formatMoney,
  ...more,
});
const count = (label: string, of: Measure['of']): Measure => ({
  label,
  of,
  format: String,
  only: 'paid',
});

/** The figures that mean something under a grouping, or for the whole report. */
export function useMeasures(by?: Grouping): { net: Measure; others: Measure[] } {
  const { t } = useLingui();
  const hasGoods = by !== 'method';
  const hasOrders = !by || countsOrders(by);
  const hasProfit = useCan('cost.view') && hasGoods;
  const hasCarriers = useDealOn('carrier') && hasProfit && !by;

  const others = [
    money(t`Gross sales`, ({ gross }) => gross, { only: 'paid' }),
    hasGoods &&
      money(t`Discounts`, ({ discount }) => discount, { only: 'discounted', isOutgoing: true }),
    money(t`Refunds`, ({ refunded }) => refunded, { only: 'refunded', isOutgoing: true }),
    hasProfit && money(t`Gross profit`, ({ profit = 0 }) => profit),
    hasCarriers &&
      money(t`Carrier commission`, ({ carrierCommission = 0 }) => carrierCommission, {
        only: 'carrier',
      }),
    hasOrders && count(t`Order count`, ({ orders }) => orders),
    hasGoods && count(t`Units sold`, ({ units }) => units),
    hasOrders && money(t`Average ticket`, averageTicket, { only: 'paid' }),
    hasOrders && {
      ...count(t`Accessories per phone`, accessoriesPerPhone),
      format: (ratio: number) => ratio.toFixed(2),
    },
  ];
  return {
    net: money(t`Net sales`, ({ net }) => net),
    others: others.filter((measure) => measure !== false),
  };
}
