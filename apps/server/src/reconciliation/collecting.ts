import { addDays, DAY, HOUR } from '@phone-retail/core';
import { gatewayOf } from '../payments';
import { after, anyOf, runWork, type Chore, type Job, type Services, type Work } from '../platform';
import type { BillOutcome } from '../providers';
import { beginningOf, billDayOf, CLOCK_SLACK } from './days';
import { billsOf, listMerchants, lockMerchant, nameOf, type Merchant } from './merchants';
import { differencesOf, IS_WALLET_ENTRY, review } from './reviewing';
import { expectBills, storeBill } from './storing';

/** Both providers advise asking for yesterday's bill after ten. */
const READY_AFTER = DAY + 10 * HOUR;
/** WeChat keeps three months of bills. */
const DAYS_KEPT = 90;
/** Alipay says "no bill" of one that is late too, so a recent "no bill" is asked again. */
const DAYS_IN_DOUBT = 3;
/** After this many in a run, the merchant's other days wait for the next. */
const MAX_FAILURES = 3;

const newestReadyDay = (now: string) => billDayOf(now, -READY_AFTER);

const isReady = (day: string, now: string) => day <= newestReadyDay(now);

/** Asks the provider for one day's bill, with no transaction open, and stores what comes. */
export async function fetchBill(
  services: Services,
  companyId: string,
  merchant: Merchant,
  day: string,
): Promise<BillOutcome['status']> {
  const gateway = await runWork(services, companyId, (work) => gatewayOf(work, merchant.askWith));
  if (!gateway.fetchBill) throw new Error(`${merchant.provider} publishes no bills`);
  const outcome = await gateway.fetchBill(day);
  if (outcome.status === 'unavailable') {
    const { reason } = outcome;
    services.log.warn({ companyId, merchant: nameOf(merchant), day, reason }, 'bill not fetched');
  }

  await runWork(services, companyId, async (work) => {
    lockMerchant(work, merchant);
    if (outcome.status === 'ready') await storeBill(work, merchant, day, 'fetched', outcome.bill);
    if (outcome.status === 'none' && isReady(day, work.now))
      await storeBill(work, merchant, day, 'empty', { holder: null, lines: [] });

    const asked = await work.db
      .update('bills')
      .set({ askedAt: work.now })
      .where('id', 'in', billsOf(work, merchant).select('id').where('day', '=', day))
      .returning('id')
      .executeTakeFirstOrThrow();
    work.changed('bills', asked.id);
  });
  return outcome.status;
}

/** A retired merchant still pays refunds, so it has a bill on the days when we used it. */
async function daysInUse({ db }: Work, merchant: Merchant, since: string): Promise<Set<string>> {
  const uses = await db
    .from('payments')
    .leftJoin('moneyEntries', (join) =>
      join.onRef('paymentId', '=', 'payments.id').on(IS_WALLET_ENTRY),
    )
    .select(['at', 'happenedAt'])
    .where('accountId', '=', anyOf(merchant.accountIds))
    .where('at', '>=', since)
    .execute();
  return new Set(
    uses.flatMap(({ at, happenedAt }) => [
      billDayOf(at),
      billDayOf(happenedAt ?? at),
      billDayOf(happenedAt ?? at, CLOCK_SLACK),
    ]),
  );
}

/** Notes the bills that have fallen due, and gives the days to ask for, the longest unasked first. */
async function daysToAsk(work: Work, merchant: Merchant): Promise<string[]> {
  const newest = newestReadyDay(work.now);
  const kept = Array.from({ length: DAYS_KEPT }, (_, age) => addDays(newest, -age));
  const since = after(beginningOf(newest), -DAYS_KEPT * DAY);
  const used = merchant.isRetired ? await daysInUse(work, merchant, since) : null;
  const due = kept.filter((day) => (used ? used.has(day) : day >= billDayOf(merchant.since)));
  await expectBills(work, merchant, due);

  const bills = await billsOf(work, merchant)
    .select('day')
    .where('day', '=', anyOf(kept))
    .where((eb) =>
      eb.or([
        eb('status', '=', 'awaited'),
        eb('status', '=', 'empty').and('day', '>', addDays(newest, -DAYS_IN_DOUBT)),
      ]),
    )
    .orderBy('askedAt', (order) => order.asc().nullsFirst())
    .orderBy('day', 'desc')
    .execute();
  return bills.map(({ day }) => day);
}

/** An attempt or payout that was unknown when its bill came may have been resolved since. */
async function reviewOpenDifferences(work: Work, merchant: Merchant): Promise<void> {
  const open = await differencesOf(work, merchant)
    .select('matchNo')
    .where('settledAt', 'is', null)
    .where(
      'tradeNo',
      'in',
      work.db.from('payments').select('tradeNo').$narrowType<{ tradeNo: string }>(),
    )
    .execute();
  if (open.length === 0) return;
  await review(work, merchant, [...new Set(open.map(({ matchNo }) => matchNo))]);
}

async function collectFor(services: Services, companyId: string, merchant: Merchant) {
  const days = await runWork(services, companyId, async (work) => {
    lockMerchant(work, merchant);
    await reviewOpenDifferences(work, merchant);
    return daysToAsk(work, merchant);
  });
  let failures = 0;
  for (const day of days) {
    if ((await fetchBill(services, companyId, merchant, day)) === 'unavailable') failures++;
    if (failures === MAX_FAILURES) return;
  }
}

export function collectAfter(work: Work, delayMs: number): void {
  work.enqueue(collectJob, null, { delayMs, key: 'hourly' });
}

/** Runs every hour, and works out afresh what is missing. That is both its retry and its catch-up. */
export const collectJob: Job<null> = {
  name: 'collect_bills',
  async run(services, companyId) {
    const merchants = await runWork(services, companyId, async (work) => {
      const merchants = await listMerchants(work);
      if (merchants.length > 0) collectAfter(work, HOUR);
      return merchants;
    });
    for (const merchant of merchants) await collectFor(services, companyId, merchant);
  },
};

/** At each start, and each night for the companies that have set up a wallet since. */
export const startCollecting: Chore = (services, companyId) =>
  runWork(services, companyId, (work) => collectAfter(work, 0));
