import { MAX_PROTECTED_UNITS, type PriceCut } from '@phone-retail/core';
import { sql } from 'kysely';
import { findProduct } from '../catalog';
import { anyOf, found, type Command, type Work } from '../platform';

export const describedUnits = ({ db }: Work) =>
  db
    .from('units')
    .select(['id', 'productId', 'storeId'])
    .select([
      sql<string>`coalesce(imei, imei2, sn)`.as('imei'),
      sql<boolean>`status = 'sold'`.as('sold'),
    ])
    .orderBy('id');

export const cutOffOf = ({ actor }: Command, { day, time }: PriceCut) =>
  sql<string>`((${day}::date + ${time}::time) at time zone ${actor.timeZone})`;

export async function goodsOf(work: Work, { productId, wholeModel }: PriceCut) {
  const { brand, model, name } = found(await findProduct(work, productId));
  if (!wholeModel || !model) return { name, productIds: [productId] };
  const variants = await work.db
    .from('products')
    .select('id')
    .where('brand', '=', brand)
    .where('model', '=', model)
    .execute();
  return { name: `${brand} ${model}`.trim(), productIds: variants.map(({ id }) => id) };
}

/** As the ledgers stood at the cut-off. A phone on its way between stores was unsold too. */
export async function findProtectedUnits(command: Command, cut: PriceCut) {
  const { productIds } = await goodsOf(command, cut);
  const cutOff = cutOffOf(command, cut);
  const wasUnsold = sql<boolean>`(
    select qty > 0 or reason = 'transfer_out' from stock_movements
    where unit_id = units.id and qty <> 0 and happened_at <= ${cutOff}
    order by happened_at desc, id desc limit 1)`;
  const lastSupplier = sql<string>`(
    select supplier_id from stock_receipt_lines lines join stock_receipts receipts on receipts.id = receipt_id
    where unit_id = units.id and lines.qty > 0 and kind <> 'return' and reversed_at is null and created_at <= ${cutOff}
    order by lines.id desc limit 1)`;
  const isClaimed = sql<boolean>`exists (
    select from protected_units join price_protections protections on protections.id = protection_id
    where unit_id = units.id and reversed_at is null and cut_off_at = ${cutOff})`;

  const units = await describedUnits(command)
    .where('productId', '=', anyOf(productIds))
    .where('storeId', '=', anyOf(command.stores.covering(cut.storeId)))
    .where('status', '<>', 'gone')
    .where(wasUnsold)
    .where(lastSupplier, '=', cut.supplierId)
    .where((eb) => eb.not(isClaimed))
    .limit(MAX_PROTECTED_UNITS)
    .execute();
  return { units };
}
