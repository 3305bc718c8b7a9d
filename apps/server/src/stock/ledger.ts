import { revaluationAfter } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, newId, statement, type Work } from '../platform';
import { bulkInsert } from './bulk';
import type { LevelRow, Movement, MovementCause } from './tables';

type LevelChange = Pick<LevelRow, 'productId' | 'storeId'> & Partial<LevelRow>;

const LEVEL_FIELDS = ['qty', 'reserved', 'faulty', 'incoming', 'value'] as const;
const EMPTY_LEVEL = { qty: 0, reserved: 0, faulty: 0, incoming: 0, value: 0 };

const addToLevels = statement((db, { json }: { json: string }) =>
  db
    .insertInto('stockLevels')
    .columns(['productId', 'storeId', ...LEVEL_FIELDS])
    .expression(
      sql`select * from json_to_recordset(${json})
        as change ("productId" uuid, "storeId" uuid, qty bigint, reserved bigint, faulty bigint,
          incoming bigint, value bigint)`,
    )
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'productId', 'storeId']).doUpdateSet((eb) => ({
        qty: eb('stockLevels.qty', '+', eb.ref('excluded.qty')),
        reserved: eb('stockLevels.reserved', '+', eb.ref('excluded.reserved')),
        faulty: eb('stockLevels.faulty', '+', eb.ref('excluded.faulty')),
        incoming: eb('stockLevels.incoming', '+', eb.ref('excluded.incoming')),
        value: eb('stockLevels.value', '+', eb.ref('excluded.value')),
      })),
    ),
);

/** Adds to levels, in the order in which everyone locks them. */
export function incrementLevels(work: Work, changes: readonly LevelChange[]): void {
  const byLevel = new Map<string, LevelRow>();
  for (const change of changes) {
    const { productId, storeId } = change;
    const key = productId + storeId;
    const sum = byLevel.get(key) ?? { productId, storeId, ...EMPTY_LEVEL };
    for (const field of LEVEL_FIELDS) sum[field] += change[field] ?? 0;
    byLevel.set(key, sum);
    work.changed('stock', productId);
  }
  if (byLevel.size === 0) return;

  const sorted = [...byLevel].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, level]) => level);
  work.db.send(addToLevels(work.db, { json: JSON.stringify(sorted) }));
}

const insertMovements = bulkInsert('stockMovements', {
  id: 'uuid',
  storeId: 'uuid',
  productId: 'uuid',
  unitId: 'uuid',
  qty: 'bigint',
  value: 'bigint',
  faulty: 'boolean',
  reason: 'text',
  refId: 'uuid',
  happenedAt: 'timestamptz',
  recordedAt: 'timestamptz',
});

/** The only way in which a quantity changes: a ledger entry, and the same increment on its level. */
export function moveStock(work: Work, cause: MovementCause, movements: readonly Movement[]): void {
  insertMovements(
    work,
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

/** `moveStock` for goods that come in, which may cover pieces that were sold short. */
export async function bringIn(work: Work, cause: MovementCause, movements: readonly Movement[]) {
  const bulk = movements.filter(({ unitId, faulty, qty }) => !unitId && !faulty && qty > 0);
  const levels = await work.db
    .from('stockLevels')
    .select(['productId', 'storeId', 'qty', 'value'])
    .where('productId', '=', anyOf(movements.map(({ productId }) => productId)))
    .where('storeId', '=', anyOf([...new Set(movements.map(({ storeId }) => storeId))]))
    .orderBy('productId')
    .orderBy('storeId')
    .forUpdate()
    .execute();
  const short = new Map(
    levels.filter(({ qty }) => qty < 0).map((level) => [level.productId + level.storeId, level]),
  );

  const revaluations = bulk.flatMap((arriving): Movement | [] => {
    const level = short.get(arriving.productId + arriving.storeId);
    if (!level) return [];
    const value = revaluationAfter(level, arriving);
    level.qty += arriving.qty;
    level.value += arriving.value + value;
    return value === 0 ? [] : { ...arriving, qty: 0, value };
  });
  moveStock(work, cause, movements);
  moveStock(work, { ...cause, reason: 'revaluation' }, revaluations);
}
