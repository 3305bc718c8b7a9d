import {
  amountFor,
  dayOf,
  MEASURES,
  NO_MEASURES,
  sum,
  type Fen,
  type Measures,
} from '@phone-retail/core';
import { companyTimeZone } from '../accounts';
import { paymentsFor } from '../payments';
import { anyOf, found, type Work } from '../platform';
import type { SaleEffect } from './effects';
import type { OpenedOrder } from './orders';
import type { FigureEntry } from './tables';

type Place = Pick<FigureEntry, 'storeId' | 'day' | 'salespersonId'>;

/** One sale or refund, as reports see it. */
interface Booking {
  goods: (Partial<Measures> & { productId: string; category: string; passThrough?: boolean })[];
  money: readonly { method: string; amount: Fen }[];
  isRefund: boolean;
}

/** Money collected for a carrier is no sale. It leaves the methods again, so that every view adds up. */
function withoutCollected({ goods, money }: Booking) {
  const collected = sum(
    goods
      .filter(({ passThrough }) => passThrough)
      .map(({ gross = 0, refunded = 0 }) => gross + refunded),
  );
  return {
    goods: goods.flatMap(({ passThrough, ...sold }) => (passThrough ? [] : sold)),
    money: collected === 0 ? money : [...money, { method: 'collected', amount: -collected }],
  };
}

/** Three views of the same money: in total, by product and by method. */
export function entriesFor(place: Place, booking: Booking): FigureEntry[] {
  const { goods, money } = withoutCollected(booking);
  const { isRefund } = booking;
  const blank = { ...place, ...NO_MEASURES, item: '', category: '' };
  const total: FigureEntry = { ...blank, kind: 'total', orders: isRefund ? 0 : 1 };
  const byProduct = goods.map(({ productId, ...measures }): FigureEntry => ({
    ...blank,
    ...measures,
    kind: 'product',
    item: productId,
  }));
  for (const measure of MEASURES) total[measure] += sum(byProduct.map((entry) => entry[measure]));
  const byMethod = money.map(({ method, amount }): FigureEntry => ({
    ...blank,
    kind: 'method',
    item: method,
    [isRefund ? 'refunded' : 'gross']: amount,
  }));
  return [total, ...byProduct, ...byMethod];
}

function saleEntries(
  { storeId, salespersonId, lines, payments }: OpenedOrder,
  day: string,
): FigureEntry[] {
  const goods = lines.map(
    ({
      productId,
      category,
      qty,
      unitPrice,
      total,
      cost,
      imei,
      movesStock,
      gift,
      passThrough,
    }) => ({
      productId,
      category,
      passThrough,
      units: qty,
      phones: imei ? qty : 0,
      accessories: !imei && movesStock && !gift ? qty : 0,
      gross: unitPrice * qty,
      discount: unitPrice * qty - total,
      cost,
    }),
  );
  const money = payments.filter(({ status }) => status === 'paid');
  return entriesFor({ storeId, day, salespersonId }, { goods, money, isRefund: false });
}

/** By refund. Each counts on its own day, so that no closed day changes. */
async function refundEntries(
  work: Work,
  { id, storeId, salespersonId, lines }: OpenedOrder,
  timeZone: string,
) {
  const { db } = work;
  const refunds = await db
    .from('refunds')
    .select(['id', 'grantedAt'])
    .where('orderId', '=', id)
    .where('grantedAt', 'is not', null)
    .orderBy('grantedAt')
    .orderBy('id')
    .execute();
  const ids = refunds.map((refund) => refund.id);
  const [returned, payouts] = await Promise.all([
    db.from('refundLines').selectAll().where('refundId', '=', anyOf(ids)).execute(),
    paymentsFor(work, ids),
  ]);

  const qtyBack = new Map<string, number>();
  function comingBack({ orderLineId, qty, amount }: (typeof returned)[number]) {
    const line = found(lines.find((sold) => sold.id === orderLineId));
    const before = qtyBack.get(line.id) ?? 0;
    qtyBack.set(line.id, before + qty);
    const costOfFirst = (count: number) => amountFor(count, { qty: line.qty, amount: line.cost });
    const cost = costOfFirst(before) - costOfFirst(before + qty);
    return {
      productId: line.productId,
      category: line.category,
      passThrough: line.passThrough,
      unitsBack: qty,
      refunded: amount,
      cost,
    };
  }
  return new Map(
    refunds.map((refund) => {
      const goods = returned.filter(({ refundId }) => refundId === refund.id).map(comingBack);
      const money = payouts.filter(({ subjectId }) => subjectId === refund.id);
      const day = dayOf(refund.grantedAt ?? work.now, timeZone);
      return [
        refund.id,
        entriesFor({ storeId, day, salespersonId }, { goods, money, isRefund: true }),
      ];
    }),
  );
}

async function allEntries(work: Work, order: OpenedOrder): Promise<FigureEntry[]> {
  const timeZone = await companyTimeZone(work);
  const ofRefunds = await refundEntries(work, order, timeZone);
  return [
    ...saleEntries(order, dayOf(order.paidAt ?? work.now, timeZone)),
    ...[...ofRefunds.values()].flat(),
  ];
}

function opposite(entry: FigureEntry): FigureEntry {
  const undone = { ...entry };
  for (const measure of MEASURES) undone[measure] = -entry[measure];
  return undone;
}

/** Appended rather than added to a total, so that two sales never wait for the same row. */
export const figuresEffect: SaleEffect = {
  post: (work, order, day) => work.db.insert('figureEntries', saleEntries(order, day)),
  async reverse(work, order, { id }) {
    const ofRefunds = await refundEntries(work, order, await companyTimeZone(work));
    work.db.insert('figureEntries', found(ofRefunds.get(id)));
    work.changed('orders', order.id, order.storeId);
  },
  rerouted(work, { storeId, salespersonId }, { day, amount, from, to }) {
    const money = [
      { method: from, amount: -amount },
      { method: to, amount },
    ];
    work.db.insert(
      'figureEntries',
      entriesFor({ storeId, day, salespersonId }, { goods: [], money, isRefund: true }),
    );
  },
  async restate(work, order, former) {
    const undone = (await allEntries(work, former)).map(opposite);
    work.db.insert('figureEntries', [...undone, ...(await allEntries(work, order))]);
  },
};
