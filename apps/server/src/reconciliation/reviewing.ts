import { sql } from 'kysely';
import { anyOf, newId, type Work } from '../platform';
import { compare, type Finding } from './matching';
import { billsOf, type Merchant } from './merchants';
import type { BillLineRow, DifferenceRow } from './tables';

/** Written out, so that the planner sees that the wallets' partial indexes apply. */
export const IS_WALLET_ENTRY = sql<boolean>`money_entries.method in ('wechat', 'alipay')`;

const identityOf = (found: Finding & { matchNo: string }) =>
  [found.matchNo, found.billed, found.booked].join();

async function linesByMatchNo(work: Work, merchant: Merchant, matchNos: readonly string[]) {
  const lines = await work.db
    .from('billLines')
    .selectAll()
    .where('matchNo', '=', anyOf(matchNos))
    .where('billId', 'in', billsOf(work, merchant).select('id'))
    .orderBy('at')
    .execute();
  const groups = new Map<string, BillLineRow[]>(matchNos.map((matchNo) => [matchNo, []]));
  for (const line of lines) groups.get(line.matchNo)?.push(line);
  return groups;
}

async function bookedByTradeNo({ db }: Work, merchant: Merchant, tradeNos: readonly string[]) {
  const payments = await db
    .from('payments')
    .select(['tradeNo', 'direction', 'status', 'amount', 'providerRef', 'at'])
    .select(
      sql<string | null>`(
        select max(happened_at) from money_entries
        where payment_id = payments.id and ${IS_WALLET_ENTRY})`.as('movedAt'),
    )
    .where('tradeNo', '=', anyOf(tradeNos))
    .where('accountId', '=', anyOf(merchant.accountIds))
    .execute();
  return new Map(payments.map((payment) => [payment.tradeNo, payment]));
}

/** The order, and for a payout the refund, that each of these numbers belongs to. */
async function papersByTradeNo({ db }: Work, tradeNos: readonly string[]) {
  const papers = await db
    .from('payments')
    .leftJoin('refunds', 'refunds.id', 'payments.subjectId')
    .leftJoin('orders', (join) =>
      join.on('orders.id', '=', sql<string>`coalesce(refunds.order_id, payments.subject_id)`),
    )
    .select(['tradeNo', 'orders.id as orderId', 'orders.number as orderNumber'])
    .select('refunds.id as refundId')
    .where('tradeNo', '=', anyOf(tradeNos))
    .execute();
  return new Map(papers.map(({ tradeNo, ...paper }) => [tradeNo, paper]));
}

async function findDifferences(work: Work, merchant: Merchant, matchNos: readonly string[]) {
  const [lines, booked, bills] = await Promise.all([
    linesByMatchNo(work, merchant, matchNos),
    bookedByTradeNo(work, merchant, matchNos),
    billsOf(work, merchant).select(['day', 'id']).where('status', '<>', 'awaited').execute(),
  ]);
  const billIdsByDay = new Map(bills.map(({ day, id }) => [day, id]));
  return [...lines].flatMap(([matchNo, ofNumber]) => {
    const finding = compare(matchNo, ofNumber, booked.get(matchNo), billIdsByDay);
    return finding ? [{ ...finding, matchNo }] : [];
  });
}

export const differencesOf = (work: Work, merchant: Merchant) =>
  work.db.from('billDifferences').where('billId', 'in', billsOf(work, merchant).select('id'));

/**
 * Brings the differences under these numbers up to date. An open one that is no longer true goes
 * away; a settled one stays, and is not raised again. The caller holds the merchant's lock.
 */
export async function review(work: Work, merchant: Merchant, matchNos: readonly string[]) {
  const { db } = work;
  const [findings, known] = await Promise.all([
    findDifferences(work, merchant, matchNos),
    differencesOf(work, merchant).selectAll().where('matchNo', '=', anyOf(matchNos)).execute(),
  ]);

  const stillTrue = new Set(findings.map(identityOf));
  const gone = known.filter((row) => !row.settledAt && !stillTrue.has(identityOf(row)));
  db.send(db.remove('billDifferences').where('id', '=', anyOf(gone.map(({ id }) => id))));

  const alreadyRaised = new Set(known.map(identityOf));
  const fresh = findings
    .filter((finding) => !alreadyRaised.has(identityOf(finding)))
    .sort((a, b) => a.at.localeCompare(b.at));
  const papers = await papersByTradeNo(
    work,
    fresh.flatMap(({ matchNo, tradeNo }) => [matchNo, tradeNo]),
  );
  const rows = fresh.map((finding): DifferenceRow => ({
    ...finding,
    id: newId(),
    orderId: null,
    orderNumber: null,
    refundId: null,
    ...(papers.get(finding.matchNo) ?? papers.get(finding.tradeNo)),
    settledAt: null,
    settledBy: null,
    note: null,
  }));
  db.insert('billDifferences', rows);
  for (const { billId } of [...gone, ...rows]) work.changed('bills', billId);
}
