import { Problem, type Api, type ParsedInputOf, type RefundLine } from '@phone-retail/core';
import { paymentsFor, type PaymentContext, type PaymentRow } from '../payments';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { isOfReadableOrder, lockOrder } from '../sales';
import type { RefundRow } from './tables';

export interface OpenedRefund extends RefundRow {
  lines: RefundLine[];
  payouts: PaymentRow[];
}

const allRefunds = ({ db }: Work) => db.from('refunds').selectAll();

/** The return of a wholesale order tells its prices, as the order does. */
const refundsOpenTo = (command: Command) =>
  allRefunds(command).where(isOfReadableOrder(command, 'refunds'));

async function withContents(work: Work, rows: readonly RefundRow[]): Promise<OpenedRefund[]> {
  const ids = rows.map(({ id }) => id);
  const [lines, payouts] = await Promise.all([
    work.db
      .from('refundLines')
      .selectAll()
      .where('refundId', '=', anyOf(ids))
      .orderBy('position')
      .execute(),
    paymentsFor(work, ids),
  ]);
  return rows.map((row) => ({
    ...row,
    lines: lines.filter(({ refundId }) => refundId === row.id),
    payouts: payouts.filter(({ subjectId }) => subjectId === row.id),
  }));
}

export const findRefund = async (work: Work, id: string): Promise<OpenedRefund | undefined> =>
  (await withContents(work, await allRefunds(work).where('id', '=', id).execute()))[0];

export const refundsOf = async (work: Work, orderId: string) =>
  withContents(work, await allRefunds(work).where('orderId', '=', orderId).execute());

/** A refund is locked by its order, so that all the refunds of one sale take turns. */
export async function lockRefund(work: Work, refundId: string) {
  const { orderId } = found(await allRefunds(work).where('id', '=', refundId).executeTakeFirst());
  // The refund of an earlier sale is finished as soon as it is made.
  if (!orderId) throw new Problem('order_not_refundable');
  const order = found(await lockOrder(work, orderId));
  const refunds = await refundsOf(work, orderId);
  return { order, refunds, refund: found(refunds.find(({ id }) => id === refundId)) };
}

export type LockedRefund = Awaited<ReturnType<typeof lockRefund>>;

export const payoutContextOf = (refund: RefundRow, at: string): PaymentContext => ({
  subjectType: 'refund',
  subjectId: refund.id,
  storeId: refund.storeId,
  takenBy: refund.requestedBy,
  at,
});

export function insertRefund(work: Work, row: RefundRow, lines: RefundLine[]): OpenedRefund {
  work.db.insert('refunds', [row]);
  work.db.insert(
    'refundLines',
    lines.map((line, position) => ({ ...line, refundId: row.id, position })),
  );
  work.changed('refunds', row.id, row.storeId);
  return { ...row, lines, payouts: [] };
}

export function updateRefund(work: Work, refund: OpenedRefund, changes: Partial<RefundRow>): void {
  Object.assign(refund, changes);
  work.db.send(work.db.update('refunds').set(changes).where('id', '=', refund.id));
  work.changed('refunds', refund.id, refund.storeId);
}

export async function getRefund(command: Command, { refundId }: { refundId: string }) {
  const rows = await refundsOpenTo(command).where('id', '=', refundId).execute();
  const refund = found((await withContents(command, rows))[0]);
  command.stores.require(refund.storeId);
  return refund;
}

export async function listRefunds(command: Command, input: ParsedInputOf<Api['listRefunds']>) {
  let query = refundsOpenTo(command).where('storeId', '=', anyOf(command.stores.covering()));
  if (input.orderId) query = query.where('orderId', '=', input.orderId);
  if (input.status) query = query.where('status', '=', input.status);
  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: await withContents(command, page.items) };
}
