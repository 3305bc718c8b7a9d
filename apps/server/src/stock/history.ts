import {
  DAY,
  dayOf,
  hasLeft,
  type Api,
  type ParsedInputOf,
  type StockMovement,
  type UnitLife,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { findProduct } from '../catalog';
import { anyOf, found, newestFirst, readPage, type Command, type Work } from '../platform';
import { describerOf, type Entry } from './documents';

/** Without the entries that change only a cost. */
const movements = ({ db }: Work) => db.from('stockMovements').where('qty', '<>', 0);

async function lossesInTransit({ db }: Work, unitId: string, moves: readonly Entry[]) {
  const dispatches = moves.filter(({ reason }) => reason === 'transfer_out');
  if (dispatches.length === 0) return [];
  const losses = await db
    .from('transferEntries')
    .select(['stepId', 'transferId', 'at'])
    .where('transferId', '=', anyOf(dispatches.map(({ refId }) => refId)))
    .where('unitId', '=', unitId)
    .where('kind', '=', 'write_off')
    .execute();
  return losses.map(({ stepId, transferId, at }): Entry => {
    const dispatch = found(dispatches.find(({ refId }) => refId === transferId));
    return { ...dispatch, id: stepId, reason: 'transit_loss', qty: 0, value: 0, happenedAt: at };
  });
}

export async function getUnitLife(
  command: Command,
  { unitId }: { unitId: string },
): Promise<UnitLife> {
  const [row, moves] = await Promise.all([
    command.db.from('units').selectAll().where('id', '=', unitId).executeTakeFirst(),
    movements(command).selectAll().where('unitId', '=', unitId).orderBy('id').execute(),
  ]);
  const unit = found(row);
  const entries: Entry[] = [...moves, ...(await lossesInTransit(command, unitId, moves))];
  entries.sort((a, b) => Date.parse(a.happenedAt) - Date.parse(b.happenedAt));
  const events = entries.map(await describerOf(command, entries));

  const midnightOf = (at: string) => Date.parse(dayOf(at, command.actor.timeZone));
  const until = (hasLeft(unit) && events.at(-1)?.happenedAt) || command.now;
  return {
    unit,
    product: found(await findProduct(command, unit.productId)),
    supplierName: events.findLast(({ reason }) => reason === 'receipt')?.supplierName ?? null,
    ageDays: Math.max(0, (midnightOf(until) - midnightOf(unit.receivedAt)) / DAY),
    events,
  };
}

interface Level {
  productId: string;
  storeId: string;
}

const movementsOf = (work: Work, { productId, storeId }: Level) =>
  movements(work).where('productId', '=', productId).where('storeId', '=', storeId);

/** Works back from the level, so that the first page costs nothing however long the ledger is. */
function balancesAfter(work: Work, level: Level, { happenedAt, id }: Entry) {
  const since = (faulty: boolean) =>
    movementsOf(work, level)
      .select(sql`coalesce(sum(qty), 0)::bigint`.as('qty'))
      .where('faulty', '=', faulty)
      .where(sql<boolean>`(happened_at, id) > (${happenedAt}, ${id})`);
  return work.db
    .from('stockLevels')
    .select([
      sql<number>`qty - ${since(false)}`.as('sellable'),
      sql<number>`faulty - ${since(true)}`.as('faulty'),
    ])
    .where('productId', '=', level.productId)
    .where('storeId', '=', level.storeId)
    .executeTakeFirstOrThrow();
}

export async function listMovements(command: Command, input: ParsedInputOf<Api['listMovements']>) {
  const code = command.db
    .from('units')
    .select(sql<string>`coalesce(imei, imei2, sn)`.as('code'))
    .where('id', '=', sql.ref<string>('unitId'));
  const ofLevel = movementsOf(command, input).selectAll().select(code.as('imei'));
  const { items, nextCursor } = await readPage(ofLevel, newestFirst('happenedAt'), input);
  const [newest] = items;
  if (!newest) return { items: [], nextCursor };

  const [describe, balances] = await Promise.all([
    describerOf(command, items),
    balancesAfter(command, input, newest),
  ]);
  const described = items.map((entry): StockMovement => {
    const pile = entry.faulty ? 'faulty' : 'sellable';
    const balance = balances[pile];
    balances[pile] -= entry.qty;
    return { ...describe(entry), imei: entry.imei, balance };
  });
  return { items: described, nextCursor };
}
