import { sql } from 'kysely';
import { newId, statement, type Work } from '../platform';
import type { LevelRow, Movement, MovementCause } from './tables';

type LevelChange = Pick<LevelRow, 'productId' | 'storeId'> & Partial<LevelRow>;

const addToLevels = statement((db, { json }: { json: string }) =>
  db
    .insertInto('stockLevels')
    .columns(['productId', 'storeId', 'qty', 'reserved', 'faulty', 'value'])
    .expression(
      sql`select * from json_to_recordset(${json})
        as change ("productId" uuid, "storeId" uuid, qty bigint, reserved bigint, faulty bigint, value bigint)`,
    )
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'productId', 'storeId']).doUpdateSet((eb) => ({
        qty: eb('stockLevels.qty', '+', eb.ref('excluded.qty')),
        reserved: eb('stockLevels.reserved', '+', eb.ref('excluded.reserved')),
        faulty: eb('stockLevels.faulty', '+', eb.ref('excluded.faulty')),
        value: eb('stockLevels.value', '+', eb.ref('excluded.value')),
      })),
    ),
);

/** Adds to levels, in the order in which everyone locks them. */
export function incrementLevels(work: Work, changes: readonly LevelChange[]): void {
  const byLevel = new Map<string, LevelRow>();
  for (const { productId, storeId, qty = 0, reserved = 0, faulty = 0, value = 0 } of changes) {
    const key = productId + storeId;
    const sum = byLevel.get(key) ?? {
      productId,
      storeId,
      qty: 0,
      reserved: 0,
      faulty: 0,
      value: 0,
    };
    sum.qty += qty;
    sum.reserved += reserved;
    sum.faulty += faulty;
    sum.value += value;
    byLevel.set(key, sum);
    work.changed('stock', productId);
  }
  if (byLevel.size === 0) return;

  const sorted = [...byLevel].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, level]) => level);
  work.db.send(addToLevels(work.db, { json: JSON.stringify(sorted) }));
}

/** The only way in which a quantity changes: a ledger entry, and the same increment on its level. */
export function moveStock(work: Work, cause: MovementCause, movements: readonly Movement[]): void {
  work.db.insert(
    'stockMovements',
    movements.map((movement) => ({
      id: newId(),
      faulty: false,
      ...movement,
      ...cause,
      recordedAt: work.now,
    })),
  );
  incrementLevels(
    work,
    movements.map(({ productId, storeId, qty, value, faulty }) =>
      faulty ? { productId, storeId, faulty: qty } : { productId, storeId, qty, value },
    ),
  );
}
