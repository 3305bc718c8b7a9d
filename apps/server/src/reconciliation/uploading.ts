import { Problem, type BillProvider } from '@phone-retail/core';
import { anyOf, type Command, type Work } from '../platform';
import type { BillLine, ProviderBill } from '../providers';
import { allBills, withStore } from './bills';
import { billDayOf } from './days';
import { assertMayRead, listMerchants, type Merchant } from './merchants';
import { paymentsNamedIn, storeBill } from './storing';

type BillFile = ProviderBill & { provider: BillProvider };

const MAX_DAYS = 93;

/**
 * WeChat's file names its merchant. Alipay's names the seller, whom our keys do not, so it is known
 * by the trades in it or by that seller's earlier bills.
 */
async function merchantsOfFile(work: Work, { provider, holder, lines }: BillFile) {
  const [merchants, ours, earlier] = await Promise.all([
    listMerchants(work),
    paymentsNamedIn(work, lines),
    work.db.from('bills').select('merchantId').distinct().where('holder', '=', holder).execute(),
  ]);
  const accountIds = new Set(Array.from(ours.values(), ({ accountId }) => accountId));
  const isItsOwn = (merchant: Merchant) =>
    merchant.merchantId === holder ||
    merchant.accountIds.some((id) => accountIds.has(id)) ||
    earlier.some(({ merchantId }) => merchantId === merchant.merchantId);
  return merchants.filter((merchant) => merchant.provider === provider && isItsOwn(merchant));
}

function splitByDay(lines: readonly BillLine[], now: string): Map<string, BillLine[]> {
  const days = new Map<string, BillLine[]>();
  for (const line of lines) {
    const day = billDayOf(line.at);
    if (!days.has(day)) days.set(day, []);
    days.get(day)?.push(line);
  }
  if (days.size === 0) throw new Problem('bill_empty');
  if (days.size > MAX_DAYS) throw new Problem('bill_too_large');
  if ([...days.keys()].some((day) => day >= billDayOf(now))) throw new Problem('bill_day_not_over');
  return days;
}

export async function storeUpload(command: Command, file: BillFile) {
  const { holder, lines } = file;
  const days = splitByDay(lines, command.now);
  const merchants = await merchantsOfFile(command, file);
  if (merchants.length === 0)
    throw new Problem('bill_of_another_merchant', { subject: holder ?? undefined });

  const billIds: string[] = [];
  for (const merchant of merchants) {
    assertMayRead(command, merchant);
    for (const [day, ofDay] of days)
      billIds.push(await storeBill(command, merchant, day, 'uploaded', { holder, lines: ofDay }));
  }
  const bills = await allBills(command).where('id', '=', anyOf(billIds)).orderBy('day').execute();
  return { items: bills.map((bill) => withStore(merchants, bill)), nextCursor: null };
}
