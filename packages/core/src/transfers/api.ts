import * as z from 'zod';
import { Id, Instant, PageQuery, pageOf, text } from '../api/fields';
import { route } from '../api/route';
import { restricted } from '../api/visibility';
import { PickedItem, PickedLines } from '../stock/picking';

/** `short`: a part has arrived or gone back, and the rest is still in transit. */
export const TransferStatus = z.enum([
  'awaiting_approval',
  'approved',
  'in_transit',
  'short',
  'completed',
  'rejected',
  'cancelled',
]);
export type TransferStatus = z.output<typeof TransferStatus>;

/** A dispatch puts goods in transit, and each later step takes some out of it. */
export const TransferStep = z.object({
  id: Id,
  kind: z.enum(['dispatch', 'receive', 'recall', 'write_off']),
  userId: Id,
  at: Instant,
  items: z.array(PickedItem.extend({ value: restricted('cost.view', z.int()) })),
});
export type TransferStep = z.output<typeof TransferStep>;

export const TransferSummary = z.object({
  id: Id,
  number: z.string(),
  fromStoreId: Id,
  toStoreId: Id,
  status: TransferStatus,
  /** What was asked for. The dispatch may hold less, and other units of the same products. */
  lines: z.array(PickedItem),
  note: z.string(),
  requestedBy: Id,
  createdAt: Instant,
});
export type TransferSummary = z.output<typeof TransferSummary>;

export const Transfer = TransferSummary.extend({
  steps: z.array(TransferStep),
  /** The latest request, to send the goods or to write off the rest. The sending store decides. */
  approval: z
    .object({
      id: Id,
      type: z.enum(['transfer', 'transfer_loss']),
      status: z.enum(['pending', 'approved', 'rejected', 'withdrawn']),
      note: z.string(),
    })
    .nullable(),
  /** Why the rest was, or is to be, written off. */
  lossReason: z.string(),
});
export type Transfer = z.output<typeof Transfer>;

const changing = {
  method: 'POST',
  access: 'stock.transfer',
  scope: 'own-stores',
  reply: Transfer,
} as const;

/** A step that is sent again under its `id` is booked once. */
const ScannedStep = z.object({ id: Id.optional(), lines: PickedLines });

export const transferRoutes = {
  createTransfer: route({
    ...changing,
    path: '/api/transfers',
    summary:
      'Ask, from either store, for goods to be moved; an approver at the sender needs no request',
    input: z.object({
      id: Id.optional(),
      fromStoreId: Id,
      toStoreId: Id,
      /** A serial-tracked product may be asked for by quantity. */
      lines: PickedLines,
      note: text(200).optional(),
      /** Sends these very goods at once, if no request is needed. */
      dispatch: z.boolean().optional(),
    }),
  }),
  listTransfers: route({
    method: 'GET',
    path: '/api/transfers',
    summary: "Transfers to and from the caller's stores, newest first",
    access: 'stock.transfer',
    scope: 'own-stores',
    input: PageQuery.extend({
      storeId: Id.optional(),
      only: z.enum(['open', 'incoming', 'outgoing']).optional(),
    }),
    reply: pageOf(TransferSummary),
    topics: ['transfers'],
  }),
  getTransfer: route({
    method: 'GET',
    path: '/api/transfers/{transferId}',
    summary: 'Read a transfer, from either of its stores',
    access: 'stock.view',
    scope: 'own-stores',
    reply: Transfer,
    topics: ['transfers'],
  }),
  cancelTransfer: route({
    ...changing,
    path: '/api/transfers/{transferId}/cancellation',
    summary: 'Cancel a transfer that has not been dispatched, from either store',
  }),
  dispatchTransfer: route({
    ...changing,
    path: '/api/transfers/{transferId}/dispatch',
    summary: 'Send the approved goods, or fewer, from the sending store',
    input: ScannedStep,
  }),
  receiveTransfer: route({
    ...changing,
    path: '/api/transfers/{transferId}/receipts',
    summary: 'Take what has arrived into the receiving store; the rest stays in transit',
    input: ScannedStep,
  }),
  recallTransfer: route({
    ...changing,
    path: '/api/transfers/{transferId}/recalls',
    summary: 'Take goods in transit back into the sending store',
    input: ScannedStep,
  }),
  writeOffTransfer: route({
    ...changing,
    path: '/api/transfers/{transferId}/write-off',
    summary: "Write off all that is still in transit, with the sending store's approval",
    input: z.object({ reason: text(200).min(1) }),
  }),
};
