import {
  maskIdNumber,
  normalizeCode,
  RETURNED_STATUSES,
  type Api,
  type ClaimStatus,
  type EvidenceKind,
  type Fen,
  type Page,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, BY_ID, found, newestFirst, readPage, type Command, type Work } from '../platform';
import type { ClaimRow } from './tables';
import { openBuyer } from './vouchers';

/** A column of the row of another table that a claim points to. */
const lookUp = <Value>(table: string, column: string, key: string) =>
  sql<Value>`(select ${sql.ref(column)} from ${sql.table(table)} other
    where other.id = ${sql.ref(`subsidyClaims.${key}`)})`;

/** The e-invoice in force, which stands in for a photo of it. */
const invoiceNumber = sql<string | null>`(select number from invoices
  where order_id = subsidy_claims.order_id and reverses is null and status = 'issued')`;

const missing = sql<EvidenceKind[]>`array(
  select wanted from unnest(${lookUp('subsidySchemes', 'evidence', 'schemeId')}) wanted
  where not exists (select from subsidy_photos where claim_id = subsidy_claims.id and kind = wanted)
    and (wanted <> 'invoice' or ${invoiceNumber} is null))`;

const isSold = sql<boolean>`${lookUp('orders', 'paidAt', 'orderId')} is not null`;

const status = sql<ClaimStatus>`case
  when subsidy_claims.status = 'incomplete' and ${isSold} and ${missing} = '{}' then 'ready'
  else subsidy_claims.status end`;

/** Names the stored status too, which has an index. */
export const hasStatus = (wanted: ClaimStatus) =>
  sql<boolean>`subsidy_claims.status = ${wanted === 'ready' ? 'incomplete' : wanted} and ${status} = ${wanted}`;

const claimsOf = ({ db }: Work) =>
  db
    .from('subsidyClaims')
    .select(['id', 'schemeId', 'batchId', 'storeId', 'orderId', 'lineId', 'category', 'buyer'])
    .select(['voucherNumber', 'amount', 'computed', 'received', 'note', 'createdAt'])
    .select([
      status.as('status'),
      missing.as('missing'),
      isSold.as('isSold'),
      invoiceNumber.as('invoiceNumber'),
      lookUp<EvidenceKind[]>('subsidySchemes', 'evidence', 'schemeId').as('checklist'),
      lookUp<string>('subsidySchemes', 'name', 'schemeId').as('schemeName'),
      lookUp<string | null>('subsidyBatches', 'number', 'batchId').as('batchNumber'),
      lookUp<string>('orders', 'number', 'orderId').as('orderNumber'),
      lookUp<string>('stores', 'address', 'storeId').as('storeAddress'),
    ]);

/** Adds buyer and goods. The goods are read from the order, so that a corrected IMEI shows here too. */
async function inFull<Row extends Pick<ClaimRow, 'orderId' | 'lineId' | 'buyer'>>(
  work: Work,
  rows: readonly Row[],
) {
  const lines = await work.db
    .from('orderLines')
    .innerJoin('products', 'products.id', 'orderLines.productId')
    .leftJoin('units', 'units.id', 'orderLines.unitId')
    .select(['orderLines.id as lineId', 'orderLines.name as productName', 'total as price'])
    .select(['brand', 'model', 'barcode', 'orderLines.imei', 'imei2', 'sn'])
    .where('orderId', '=', anyOf(rows.map(({ orderId }) => orderId)))
    .execute();
  const goods = new Map(lines.map((line) => [line.lineId, line]));
  return rows.map((row) => {
    const buyer = openBuyer(work, row.buyer);
    const maskedIdNumber = maskIdNumber(buyer.idNumber);
    return { ...row, ...found(goods.get(row.lineId)), ...buyer, maskedIdNumber };
  });
}

const pageInFull = async <Row extends Pick<ClaimRow, 'orderId' | 'lineId' | 'buyer'>>(
  work: Work,
  page: Page<Row>,
) => ({ ...page, items: await inFull(work, page.items) });

export const readClaims = async (work: Work, ids: readonly string[]) =>
  inFull(work, await claimsOf(work).where('id', '=', anyOf(ids)).execute());

const isNamedBy = (code: string) => sql<boolean>`subsidy_claims.order_id = any(array(
  select id from orders where number = ${code}
  union select order_id from order_lines where imei = ${code}
  union select order_id from subsidy_claims where voucher_number = ${code}))`;

export async function listClaims(command: Command, input: ParsedInputOf<Api['listSubsidyClaims']>) {
  const { orderId, batchId, q } = input;
  let query = claimsOf(command).where('storeId', '=', anyOf(command.stores.covering()));
  if (input.status) query = query.where(hasStatus(input.status));
  if (orderId) query = query.where('orderId', '=', orderId);
  if (batchId) query = query.where('batchId', '=', batchId);
  if (q) query = query.where(isNamedBy(normalizeCode(q)));
  return pageInFull(command, await readPage(query, newestFirst('createdAt'), input));
}

export async function getClaim(command: Command, { claimId }: { claimId: string }) {
  const claim = found((await readClaims(command, [claimId]))[0]);
  command.stores.require(claim.storeId);
  const photos = command.db.from('subsidyPhotos').select(['id', 'kind']);
  return { ...claim, photos: await photos.where('claimId', '=', claimId).orderBy('id').execute() };
}

export async function readFiledClaims(work: Work, input: ParsedInputOf<Api['listFiledClaims']>) {
  const filed = claimsOf(work)
    .where('batchId', '=', input.batchId)
    .where('status', 'not in', RETURNED_STATUSES);
  return pageInFull(work, await readPage(filed, BY_ID, input));
}

export async function tallyClaims({ db, stores }: Command) {
  const items = await db
    .from('subsidyClaims')
    .select(['schemeId', 'storeId', status.as('status')])
    .select([
      sql<number>`count(*)`.as('claims'),
      sql<Fen>`sum(case status when 'to_repay' then received else amount end)`.as('amount'),
    ])
    .where('status', 'in', ['incomplete', 'submitted', 'held', 'to_repay'])
    .where('storeId', '=', anyOf(stores.covering()))
    .groupBy(sql`1, 2, 3`)
    .orderBy(sql`1, 2, 3`)
    .execute();
  return { items };
}
