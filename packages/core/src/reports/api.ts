import * as z from 'zod';
import { Amount, Day, Done, Id, Month, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { Order } from '../sales/order';
import { Figures, Grouping, ReportRow } from './figures';

/** Without `sales.takings`, only the caller's own sales count. */
export const ReportScope = z.object({ from: Day, to: Day, storeId: Id.optional() });
export type ReportScope = z.output<typeof ReportScope>;

/** A figure to look behind: of one row or of the whole report, and of some kind of order or all. */
export const DrillDown = ReportScope.extend({
  by: Grouping.optional(),
  row: text(64).optional(),
  only: z.enum(['paid', 'discounted', 'refunded', 'carrier']).optional(),
});
export type DrillDown = z.output<typeof DrillDown>;

const Takings = z.object({ orders: z.int(), total: z.int(), refunded: z.int() });

/** Stock age (库龄), in days since a unit was first received. */
export const AGE_BANDS = [0, 30, 60, 90, 180] as const;

const Holding = z.object({ qty: z.int(), value: restricted('cost.view', z.int()) });

export const StockReport = z.object({
  categories: z.array(Holding.extend({ name: z.string() })),
  /** Phones, by the band that starts at `days`. */
  ages: z.array(Holding.extend({ days: z.int() })),
  /** In stock for a month at least, and not sold in the last 60 days. The dearest fifty. */
  slow: z.array(Holding.extend({ productId: Id, storeId: Id, name: z.string() })),
  /** What would not last two weeks at the last 30 days' pace, or is below its low-stock level. */
  short: z.array(
    z.object({
      productId: Id,
      storeId: Id,
      name: z.string(),
      qty: z.int(),
      sold: z.int(),
      wanted: z.int(),
      /** A store that has that many to spare. Without one, reorder. */
      fromStoreId: Id.nullable(),
    }),
  ),
});
export type StockReport = z.output<typeof StockReport>;

export const Target = z.object({
  month: Month,
  storeId: Id,
  /** Null for the store as a whole. */
  userId: Id.nullable(),
  amount: z.int(),
  /** The month's net sales so far. */
  reached: z.int(),
});
export type Target = z.output<typeof Target>;

export const TargetFields = z.object({ amount: Amount });

export const reportRoutes = {
  getTakings: route({
    method: 'GET',
    path: '/api/takings',
    summary: "A store's sales on one day, today by default; without the right, the caller's own",
    access: 'sales.view',
    scope: 'named-store',
    input: z.object({ storeId: Id, day: Day.optional() }),
    reply: Takings.extend({ day: Day, wholeStore: z.boolean(), dayBefore: Takings }),
    topics: ['orders'],
  }),
  getSalesSummary: route({
    method: 'GET',
    path: '/api/reports/summary',
    summary: "A period's totals, and those of the period before it",
    access: 'sales.view',
    scope: 'own-stores',
    input: ReportScope,
    reply: z.object({ totals: Figures, before: Figures }),
    topics: ['orders', 'carriers'],
  }),
  listSales: route({
    method: 'GET',
    path: '/api/reports/sales',
    summary:
      "A period's sales by day or month, latest first, or by another grouping, highest net first",
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend({ ...ReportScope.shape, by: Grouping }),
    reply: pageOf(ReportRow),
    topics: ['orders'],
  }),
  listReportOrders: route({
    method: 'GET',
    path: '/api/reports/orders',
    summary: 'The orders paid or refunded in a period, of one row of a report or of all',
    access: 'sales.view',
    scope: 'own-stores',
    input: PageQuery.extend(DrillDown.shape),
    reply: pageOf(Order),
    topics: ['orders'],
  }),
  getStockReport: route({
    method: 'GET',
    path: '/api/reports/stock',
    summary: "The stock's value and age, slow movers, and what to reorder or move",
    access: 'sales.takings',
    scope: 'own-stores',
    input: z.object({ storeId: Id.optional() }),
    reply: StockReport,
    topics: ['stock'],
  }),
  listTargets: route({
    method: 'GET',
    path: '/api/targets',
    summary: "A month's targets and how far they are met; without the right, the caller's own",
    access: 'sales.view',
    scope: 'own-stores',
    input: z.object({ month: Month, storeId: Id.optional() }),
    reply: pageOf(Target),
    topics: ['orders', 'targets'],
  }),
  setTarget: route({
    method: 'PUT',
    path: '/api/targets',
    summary: "Set a store's or a person's target for a month; zero removes it",
    access: 'tasks.assign',
    scope: 'named-store',
    input: TargetFields.extend({ month: Month, storeId: Id, userId: Id.nullish() }),
    reply: Done,
  }),
};
