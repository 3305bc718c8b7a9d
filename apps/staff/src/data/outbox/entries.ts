import {
  api,
  toRequest,
  type ProblemCode,
  type QueuedCount,
  type QueuedCustomer,
  type QueuedDraft,
  type QueuedPayment,
  type QueuedSale,
  type QueuedTaskUpdate,
} from '@phone-retail/core';

export type Item =
  | { kind: 'sale'; payload: QueuedSale }
  | { kind: 'payment'; payload: QueuedPayment }
  | { kind: 'draft'; payload: QueuedDraft }
  | { kind: 'customer'; payload: QueuedCustomer }
  | { kind: 'count'; payload: QueuedCount }
  | { kind: 'task'; payload: QueuedTaskUpdate };

/** An item as it is stored. Its payload carries the format version, the author and the ids. */
export type Entry = Item & {
  companyCode: string;
  /** Tells this save from a later one of the same draft. */
  revision: string;
  /** While the till is trying the sale online, no uploader touches it. */
  heldUntil?: number;
  /** Why the server last turned it down. It is tried again all the same. */
  refusal?: ProblemCode;
  /** The server has it, and the cache has yet to show its effect. */
  deliveredAt?: number;
};

export const QUEUE_PREFIX = 'outbox/queue/';
export const sentPrefix = (companyCode: string) => `outbox/sent/${companyCode}/`;

export const draftName = (orderId: string) => `draft/${orderId}`;

/** The money in hand that an item stands for. */
export function moneyOf({ kind, payload }: Item): QueuedSale['payments'] {
  if (kind === 'sale') return payload.payments;
  return kind === 'payment' ? [payload.payment] : [];
}

/** Money goes by its payment too, so that no two sums of cash can ever share a key. */
export function nameOf(item: Item): string {
  const [money] = moneyOf(item);
  return `${item.kind}/${item.payload.id}${money ? `/${money.id}` : ''}`;
}

export function requestFor(item: Item) {
  switch (item.kind) {
    case 'sale':
      return toRequest(api.uploadSale, item.payload);
    case 'payment':
      return toRequest(api.uploadPayment, item.payload);
    case 'draft':
      return toRequest(api.uploadDraft, item.payload);
    case 'customer':
      return toRequest(api.uploadCustomer, item.payload);
    case 'count':
      return toRequest(api.uploadCount, item.payload);
    case 'task':
      return toRequest(api.uploadTaskUpdate, item.payload);
  }
}
