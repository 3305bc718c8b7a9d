import {
  actionFor,
  Problem,
  type Api,
  type Fen,
  type Flag,
  type FlagKind,
  type ParsedInputOf,
} from '@phone-retail/core';
import type { Selectable } from 'kysely';
import { paymentsFor } from '../payments';
import {
  anyOf,
  found,
  newestFirst,
  newId,
  readPage,
  type Command,
  type Tables,
  type Work,
} from '../platform';
import { restating, type Checkout } from './effects';
import { lockOwnOrder, withContents, type OpenedOrder } from './orders';
import { rebind } from './rebinding';

type FlagRow = Selectable<Tables['flags']>;

export interface Concern {
  kind: FlagKind;
  /** The index of the line, unless it is about the whole order. */
  line?: number;
  currentPrice?: Fen;
  amount?: Fen;
}

export function raiseFlags(work: Work, order: OpenedOrder, concerns: readonly Concern[]): string[] {
  const flags = concerns.map(({ kind, line, currentPrice = null, amount = null }) => ({
    id: newId(),
    kind,
    storeId: order.storeId,
    orderId: order.id,
    lineId: line === undefined ? null : found(order.lines[line]).id,
    currentPrice,
    amount,
    at: work.now,
  }));
  work.db.insert('flags', flags);
  for (const flag of flags) work.changed('flags', flag.id, flag.storeId);
  return flags.map(({ id }) => id);
}

export function closeFlagsOf(
  work: Work,
  order: OpenedOrder,
  lineId: string,
  settledBy: string,
): void {
  work.db.send(
    work.db
      .update('flags')
      .set({ settledBy, settledAt: work.now })
      .where('orderId', '=', order.id)
      .where('lineId', '=', lineId)
      .where('settledAt', 'is', null),
  );
  work.changed('flags', order.id, order.storeId);
}

const describe = (flag: FlagRow, order: OpenedOrder): Flag => ({
  ...flag,
  orderNumber: order.number,
  orderTotal: order.total,
  staffId: order.staffId,
  line: order.lines.find((line) => line.id === flag.lineId) ?? null,
});

export async function listFlags(command: Command, input: ParsedInputOf<Api['listFlags']>) {
  const { db } = command;
  let query = db
    .from('flags')
    .selectAll()
    .where('storeId', '=', anyOf(command.stores.covering()))
    .where('settledAt', input.status === 'open' ? 'is' : 'is not', null);
  if (input.orderId) query = query.where('orderId', '=', input.orderId);
  const page = await readPage(query, newestFirst('at'), input);

  const orderIds = page.items.map((flag) => flag.orderId);
  const rows = await db.from('orders').selectAll().where('id', '=', anyOf(orderIds)).execute();
  const orders = new Map((await withContents(command, rows)).map((order) => [order.id, order]));
  return {
    ...page,
    items: page.items.map((flag) => describe(flag, found(orders.get(flag.orderId)))),
  };
}

export async function settleFlag(
  command: Command,
  { payouts, effects }: Checkout,
  input: ParsedInputOf<Api['settleFlag']>,
) {
  const { db } = command;
  const { orderId } = found(
    await db.from('flags').select('orderId').where('id', '=', input.flagId).executeTakeFirst(),
  );
  const order = await lockOwnOrder(command, orderId);
  const flag = await db
    .update('flags')
    .set({ settledBy: command.actor.userId, settledAt: command.now, note: input.note ?? '' })
    .where('id', '=', input.flagId)
    .where('settledAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!flag) throw new Problem('flag_settled');
  if (input.action !== actionFor(flag.kind)) throw new Problem('flag_needs_other_action');

  if (input.action === 'rebind') {
    const { imei } = input;
    if (!imei) throw new Problem('unit_required');
    const line = found(order.lines.find(({ id }) => id === flag.lineId));
    await restating(command, effects, order, () => rebind(command, order, line, imei));
  } else if (input.action === 'give_back') {
    const context = {
      subjectType: 'flag',
      subjectId: flag.id,
      storeId: flag.storeId,
      takenBy: command.actor.userId,
      at: command.now,
    } as const;
    await payouts.open(command, context, await paymentsFor(command, [flag.id]), flag.amount ?? 0);
  }
  command.changed('flags', flag.id, flag.storeId);
  return describe(flag, order);
}
