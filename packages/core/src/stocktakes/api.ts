import * as z from 'zod';
import { Done, Id, Instant, LIMITS, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { QUEUE_FORMAT } from '../sales/offline';
import { CountEntry, Stocktake, StocktakeLine, StocktakeTotals } from './stocktake';

const namesItsGoods = ({ kind, code, productId }: CountEntry) =>
  (kind === 'unit' ? code : productId) !== null;

export const QueuedCount = z.object({
  format: z.literal(QUEUE_FORMAT),
  id: Id,
  stocktakeId: Id,
  /** The stocktake's number. */
  number: z.string().max(20),
  storeId: Id,
  authorId: Id,
  deviceTime: Instant,
  /** To undo an entry, send it again as `undone`. Which of the two arrives first does not matter. */
  entries: z.array(CountEntry.refine(namesItsGoods)).min(1).max(LIMITS.lines),
});
export type QueuedCount = z.output<typeof QueuedCount>;

export const StocktakeDetail = Stocktake.extend({ totals: StocktakeTotals });
export type StocktakeDetail = z.output<typeof StocktakeDetail>;

export const RecordedCount = CountEntry.extend({
  authorId: Id,
  /** It arrived, or was undone, after the stocktake had closed, and changed nothing. */
  late: z.boolean(),
});
export type RecordedCount = z.output<typeof RecordedCount>;

export const StocktakeView = z.enum(['counted', 'differing', 'uncounted']);
export type StocktakeView = z.output<typeof StocktakeView>;

export const stocktakeRoutes = {
  openStocktake: route({
    method: 'POST',
    path: '/api/stocktakes',
    summary: 'Start counting a store, or one category in it',
    access: 'stock.count',
    scope: 'named-store',
    input: z.object({ id: Id.optional(), storeId: Id, category: text(40).nullish() }),
    reply: Stocktake,
  }),
  listStocktakes: route({
    method: 'GET',
    path: '/api/stocktakes',
    summary: 'List stocktakes, newest first',
    access: 'stock.view',
    scope: 'own-stores',
    input: PageQuery.extend({ storeId: Id.optional(), only: z.enum(['under_way']).optional() }),
    reply: pageOf(Stocktake),
    topics: ['stocktakes'],
  }),
  getStocktake: route({
    method: 'GET',
    path: '/api/stocktakes/{stocktakeId}',
    summary: 'Read a stocktake with its totals',
    access: 'stock.view',
    scope: 'own-stores',
    reply: StocktakeDetail,
    topics: ['stocktakes'],
  }),
  listStocktakeLines: route({
    method: 'GET',
    path: '/api/stocktakes/{stocktakeId}/lines',
    summary: 'Expected and counted by product, the latest counted first',
    access: 'stock.view',
    scope: 'own-stores',
    input: PageQuery.extend({ view: StocktakeView.default('counted'), productId: Id.optional() }),
    reply: pageOf(StocktakeLine),
    topics: ['stocktakes'],
  }),
  listCounts: route({
    method: 'GET',
    path: '/api/stocktakes/{stocktakeId}/counts',
    summary: 'Who counted what, newest first: all, of one product, unknown codes or late arrivals',
    access: 'stock.view',
    scope: 'own-stores',
    input: PageQuery.extend({
      productId: Id.optional(),
      only: z.enum(['unknown', 'late']).optional(),
    }),
    reply: pageOf(RecordedCount),
    topics: ['stocktakes'],
  }),
  uploadCount: route({
    method: 'POST',
    path: '/api/queue/counts',
    summary: 'Add what a device has counted to a stocktake, once',
    access: 'device',
    scope: 'own-stores',
    input: QueuedCount,
    reply: Done,
  }),
  submitStocktake: route({
    method: 'POST',
    path: '/api/stocktakes/{stocktakeId}/submission',
    summary: 'Ask for the differences to be posted',
    access: 'stock.count',
    scope: 'own-stores',
    input: z.object({
      /** Without it, products that nobody counted keep their quantity. */
      uncountedAsZero: z.boolean().optional(),
      note: text(200).optional(),
    }),
    reply: Stocktake,
  }),
  reopenStocktake: route({
    method: 'POST',
    path: '/api/stocktakes/{stocktakeId}/reopening',
    summary: 'Go on counting a stocktake that was submitted or rejected, keeping its counts',
    access: 'stock.count',
    scope: 'own-stores',
    reply: Stocktake,
  }),
  cancelStocktake: route({
    method: 'POST',
    path: '/api/stocktakes/{stocktakeId}/cancellation',
    summary: 'Close a stocktake without posting, as the one who opened it or an approver',
    access: 'stock.count',
    scope: 'own-stores',
    reply: Stocktake,
  }),
};
