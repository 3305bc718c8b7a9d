import * as z from 'zod';
import { restricted } from '../api/visibility';
import type { Fen } from '../money';

/** What adds up: across days, stores, people and goods. */
export const MEASURES = [
  'orders',
  'units',
  'phones',
  'accessories',
  'gross',
  'discount',
  'refunded',
  'unitsBack',
  'cost',
] as const;
export type Measures = Record<(typeof MEASURES)[number], number>;

export const NO_MEASURES: Measures = {
  orders: 0,
  units: 0,
  phones: 0,
  accessories: 0,
  gross: 0,
  discount: 0,
  refunded: 0,
  unitsBack: 0,
  cost: 0,
};

export const Figures = z.object({
  /** Zero where the rows are goods or methods, since one order can be in several of those. */
  orders: z.int(),
  units: z.int(),
  phones: z.int(),
  /** Sold, not given away. */
  accessories: z.int(),
  /** At list prices. */
  gross: z.int(),
  discount: z.int(),
  /** Counted on the day of the refund. */
  refunded: z.int(),
  unitsBack: z.int(),
  net: z.int(),
  /** Net, less the cost of what was sold and has not come back. Absent for a payment method. */
  profit: restricted('cost.view', z.int()),
  /** What carriers owe for services (酬金). No part of sales or profit, and only in a period's totals. */
  carrierCommission: restricted('cost.view', z.int()),
});
export type Figures = z.output<typeof Figures>;

export function toFigures({ cost, ...measures }: Measures): Figures & { profit: Fen } {
  const net = measures.gross - measures.discount - measures.refunded;
  return { ...measures, net, profit: net - cost };
}

export const averageTicket = ({ gross, discount, orders }: Figures): Fen =>
  orders > 0 ? Math.round((gross - discount) / orders) : 0;

export const accessoriesPerPhone = ({ accessories, phones }: Figures): number =>
  phones > 0 ? Math.round((accessories / phones) * 100) / 100 : 0;

/** In whole percent. Null where there is nothing to compare with. */
export const percentChange = (before: number, now: number): number | null =>
  before > 0 ? Math.round(((now - before) / before) * 100) : null;

export const Grouping = z.enum([
  'day',
  'month',
  'store',
  'staff',
  'category',
  'brand',
  'product',
  'method',
]);
export type Grouping = z.output<typeof Grouping>;

/** An order lies in one row of these groupings, and may lie in several rows of the others. */
export const countsOrders = (by: Grouping): boolean =>
  by === 'day' || by === 'month' || by === 'store' || by === 'staff';

export const ReportRow = Figures.extend({
  by: Grouping,
  /** The day, month, id, name or method that the row is about. */
  id: z.string(),
  name: z.string(),
});
export type ReportRow = z.output<typeof ReportRow>;
