import {
  DAY,
  DONE,
  Problem,
  RETURNED_STATUSES,
  type Api,
  type ParsedInputOf,
  type VoucherFields,
} from '@phone-retail/core';
import { assertDealOn } from '../deals';
import { after, newId, runWork, type Chore, type Command, type Work } from '../platform';
import { loadOwnClaim, lockAmendableClaim, writeClaim } from './records';
import { loadScheme } from './schemes';
import type { ClaimRow } from './tables';

export const openBuyer = ({ services, companyId }: Work, buyer: Buffer) =>
  services.vault.open(companyId, buyer) as Omit<VoucherFields, 'voucherNumber'>;

/** The voucher as a claim keeps it. */
export function sealVoucher(
  { services: { vault }, companyId }: Work,
  { voucherNumber, buyerName, idNumber, phone }: VoucherFields,
) {
  return {
    voucherNumber,
    buyer: vault.seal(companyId, { buyerName, idNumber, phone }),
    buyerHash: vault.hash('subsidy-buyer', `${companyId} ${idNumber}`),
  };
}

/** Across the company's stores. A buyer who brought the goods back may have another. */
export async function assertBuyersFirst(
  { db }: Work,
  { id, schemeId, category, buyerHash }: ClaimRow,
): Promise<void> {
  db.lockName(buyerHash);
  const earlier = await db
    .from('subsidyClaims')
    .select('id')
    .where('buyerHash', '=', buyerHash)
    .where('schemeId', '=', schemeId)
    .where('category', '=', category)
    .where('status', 'not in', RETURNED_STATUSES)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (earlier) throw new Problem('subsidy_buyer_served');
}

export async function enterVoucher(
  work: Work,
  { schemeId, ...voucher }: ParsedInputOf<Api['enterSubsidyVoucher']>,
) {
  await assertDealOn(work, 'subsidy');
  await loadScheme(work, schemeId);
  const id = newId();
  const fields = work.services.vault.seal(work.companyId, voucher);
  work.db.insert('subsidyVouchers', [{ id, schemeId, fields, createdAt: work.now }]);
  return { id };
}

/** Gives each voucher once. */
export async function spendVoucher(work: Work, id: string) {
  const row = await work.db
    .remove('subsidyVouchers')
    .where('id', '=', id)
    .returning(['schemeId', 'fields'])
    .executeTakeFirst();
  if (!row) throw new Problem('subsidy_voucher_used');
  const voucher = work.services.vault.open(work.companyId, row.fields) as VoucherFields;
  return { voucher, scheme: await loadScheme(work, row.schemeId) };
}

/** Those that never paid for anything would only keep someone's ID number on file. */
export const forgetUnspentVouchers: Chore = (services, companyId) =>
  runWork(services, companyId, ({ db, now }) =>
    db.send(db.remove('subsidyVouchers').where('createdAt', '<', after(now, -DAY))),
  );

export async function getVoucher(command: Command, { claimId }: { claimId: string }) {
  const { buyer, voucherNumber } = await loadOwnClaim(command, claimId);
  return { ...openBuyer(command, buyer), voucherNumber };
}

export async function correctVoucher(
  command: Command,
  input: ParsedInputOf<Api['correctSubsidyVoucher']>,
) {
  const claim = await lockAmendableClaim(command, input.claimId);
  const change = sealVoucher(command, input);
  const { onePerBuyer } = await loadScheme(command, claim.schemeId);
  if (onePerBuyer) await assertBuyersFirst(command, { ...claim, ...change });
  writeClaim(command, claim, change);
  return DONE;
}
