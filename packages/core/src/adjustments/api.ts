import * as z from 'zod';
import { Id, Instant, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { PickedItem, PickedLines, type Pile } from '../stock/picking';
import { AdjustmentKind } from './kinds';

export const ADJUSTMENT_MOVES: Record<AdjustmentKind, { from: Pile; to: Pile }> = {
  damage: { from: 'in_stock', to: 'gone' },
  loss: { from: 'in_stock', to: 'gone' },
  own_use: { from: 'in_stock', to: 'gone' },
  found: { from: 'gone', to: 'in_stock' },
  faulty: { from: 'in_stock', to: 'faulty' },
  repaired: { from: 'faulty', to: 'in_stock' },
  scrapped: { from: 'faulty', to: 'gone' },
};

/** 1 if the goods become sellable, otherwise -1. */
export const adjustmentSign = (kind: AdjustmentKind) =>
  ADJUSTMENT_MOVES[kind].to === 'in_stock' ? 1 : -1;

export const AdjustmentStatus = z.enum(['awaiting_approval', 'posted', 'rejected', 'cancelled']);
export type AdjustmentStatus = z.output<typeof AdjustmentStatus>;

export const Adjustment = z.object({
  id: Id,
  number: z.string(),
  storeId: Id,
  kind: AdjustmentKind,
  status: AdjustmentStatus,
  lines: z.array(PickedItem),
  /** The goods' cost when they were asked about, and once posted, when they moved. */
  value: restricted('cost.view', z.int()),
  note: z.string(),
  requestedBy: Id,
  approvalId: Id.nullable(),
  createdAt: Instant,
  postedAt: Instant.nullable(),
});
export type Adjustment = z.output<typeof Adjustment>;

export const adjustmentRoutes = {
  createAdjustment: route({
    method: 'POST',
    path: '/api/adjustments',
    summary: 'Write goods off, book a find or settle faulty goods; an approver posts it at once',
    access: 'stock.count',
    scope: 'named-store',
    input: z.object({
      id: Id.optional(),
      storeId: Id,
      kind: AdjustmentKind,
      lines: PickedLines,
      note: text(200).optional(),
    }),
    reply: Adjustment,
  }),
  listAdjustments: route({
    method: 'GET',
    path: '/api/adjustments',
    summary: "Adjustments in the caller's stores, newest first",
    access: 'stock.count',
    scope: 'own-stores',
    input: PageQuery.extend({ storeId: Id.optional(), status: AdjustmentStatus.optional() }),
    reply: pageOf(Adjustment),
    topics: ['adjustments'],
  }),
  getAdjustment: route({
    method: 'GET',
    path: '/api/adjustments/{adjustmentId}',
    summary: 'Read an adjustment',
    access: 'stock.view',
    scope: 'own-stores',
    reply: Adjustment,
    topics: ['adjustments'],
  }),
  cancelAdjustment: route({
    method: 'POST',
    path: '/api/adjustments/{adjustmentId}/cancellation',
    summary: 'Withdraw an adjustment that is waiting for approval',
    access: 'stock.count',
    scope: 'own-stores',
    reply: Adjustment,
  }),
};
