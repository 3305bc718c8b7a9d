import type { Fen, UnitInCount } from '@phone-retail/core';
import { sql } from 'kysely';
import type { Work } from '../platform';

/** A product, and the stretch of time over which it was counted. */
export interface CountSpan {
  productId: string;
  countedAt: string;
  lastCountedAt: string;
}

interface ProductInBooks extends CountSpan {
  category: string;
  service: boolean;
  serialTracked: boolean;
  usualCost: Fen;
  /** The store's level now. */
  qty: number;
  value: Fen;
  /** Its quantity at `countedAt`. */
  expected: number;
  movedMeanwhile: boolean;
}

// Each look-up is a lateral subquery, so that it goes by index whatever the statistics say of a
// stocktake that has grown from nothing within the hour.

/**
 * One statement reads the level and the movements since, so no sale can fall between the two. The
 * correction of an earlier receipt moved nothing on the shelf: it changes what was to be expected.
 */
export async function productsInBooks(
  { db, companyId }: Work,
  storeId: string,
  spans: readonly CountSpan[],
): Promise<ProductInBooks[]> {
  const { rows } = await sql<ProductInBooks>`
    select span.*, product.*, coalesce(level.qty, 0) as qty, coalesce(level.value, 0) as value,
      (coalesce(level.qty, 0) - since.qty)::bigint as expected, since.moved_meanwhile
    from json_to_recordset(${JSON.stringify(spans)})
      as span ("productId" uuid, "countedAt" timestamptz, "lastCountedAt" timestamptz)
    cross join lateral (
      select category, service, serial_tracked, cost as usual_cost from products
      where company_id = ${companyId} and id = span."productId" limit 1
    ) product
    left join lateral (
      select qty, value from stock_levels
      where company_id = ${companyId} and product_id = span."productId" and store_id = ${storeId}
      limit 1
    ) level on true
    cross join lateral (
      select coalesce(sum(qty), 0) as qty,
        coalesce(bool_or(happened_at <= span."lastCountedAt"), false) as moved_meanwhile
      from stock_movements
      where company_id = ${companyId} and product_id = span."productId" and store_id = ${storeId}
        and happened_at > span."countedAt" and qty <> 0 and not faulty
        and not (reason = 'receipt_correction' and exists (
          select from stock_receipts
          where company_id = ${companyId} and id = ref_id and created_at <= span."countedAt"))
    ) since`.execute(db);
  return rows;
}

type UnitInBooks = Omit<UnitInCount, 'scannedAt'>;

/** The store's units of these products, and the scanned ones wherever they are. */
export async function unitsInBooks(
  { db, companyId }: Work,
  storeId: string,
  wanted: { productIds: readonly string[]; scannedIds: readonly string[] },
): Promise<UnitInBooks[]> {
  if (wanted.productIds.length === 0) return [];
  const { rows } = await sql<UnitInBooks>`
    select unit.*, history.*
    from (
      select id from units
      where company_id = ${companyId} and store_id = ${storeId} and status = 'in_stock'
        and product_id = any(${wanted.productIds})
      union
      select unnest(${wanted.scannedIds}::uuid[])
    ) wanted
    cross join lateral (
      select * from units where company_id = ${companyId} and id = wanted.id limit 1
    ) unit
    cross join lateral (
      select max(happened_at) as moved_at,
        (array_agg(reason order by id desc))[1] as moved_for,
        max(happened_at) filter (where store_id = ${storeId} and qty < 0) as left_at
      from stock_movements
      where company_id = ${companyId} and unit_id = unit.id and qty <> 0
    ) history
    order by unit.id`.execute(db);
  return rows;
}
