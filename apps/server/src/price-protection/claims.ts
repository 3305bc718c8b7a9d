import { Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { postBalances, reversalOf } from '../balances';
import { assertDealOn } from '../deals';
import { found, newestFirst, newId, readPage, type Command, type Work } from '../platform';
import { lockUnitsById } from '../stock';
import { shiftCosts, shiftProfit } from './costs';
import { cutOffOf, describedUnits, findProtectedUnits, goodsOf } from './units';

const protections = ({ db }: Work) =>
  db
    .from('priceProtections')
    .selectAll()
    .select(sql<string>`(select name from suppliers where id = supplier_id)`.as('supplierName'));

const unitIdsOf = ({ db }: Work, protectionId: string) =>
  db.from('protectedUnits').select('unitId').where('protectionId', '=', protectionId);

async function readProtection(command: Command, id: string) {
  const protection = found(await protections(command).where('id', '=', id).executeTakeFirst());
  for (const storeId of protection.storeIds) command.stores.require(storeId);
  return protection;
}

function announce(work: Work, { id, supplierId }: { id: string; supplierId: string }): void {
  work.changed('priceProtection', id);
  work.changed('suppliers', supplierId);
}

export async function claimPriceProtection(
  command: Command,
  input: ParsedInputOf<Api['claimPriceProtection']>,
) {
  const { db, actor, now } = command;
  const { id = newId(), supplierId, cut, note = '' } = input;
  await assertDealOn(command, 'price_protection');
  const units = await lockUnitsById(command, input.unitIds);
  if (await protections(command).where('id', '=', id).executeTakeFirst())
    return readProtection(command, id);

  const eligible = new Set((await findProtectedUnits(command, input)).units.map((unit) => unit.id));
  if (input.unitIds.some((unitId) => !eligible.has(unitId)))
    throw new Problem('unit_not_protected');

  const { name } = await goodsOf(command, input);
  const qty = units.length;
  const storeIds = [...new Set(units.map(({ storeId }) => storeId))];
  db.send(
    db.insertInto('priceProtections').values({
      id,
      supplierId,
      name,
      cutOffAt: cutOffOf(command, input),
      cut,
      qty,
      storeIds,
      note,
      createdBy: actor.userId,
      createdAt: now,
      reversedAt: null,
    }),
  );
  db.insert(
    'protectedUnits',
    units.map((unit) => ({ protectionId: id, unitId: unit.id, wasSold: unit.status === 'sold' })),
  );
  await shiftCosts(command, id, units, -cut);
  postBalances(command, [
    {
      partyKind: 'supplier',
      partyId: supplierId,
      kind: 'price_protection',
      amount: cut * qty,
      refId: id,
      note: `${name} × ${qty}`,
      recordedBy: actor.userId,
    },
  ]);
  announce(command, { id, supplierId });
  return readProtection(command, id);
}

export async function reversePriceProtection(
  command: Command,
  { protectionId: id, reason }: ParsedInputOf<Api['reversePriceProtection']>,
) {
  const { db, actor, now } = command;
  db.lockName(id);
  const protection = await readProtection(command, id);
  if (protection.reversedAt) return protection;

  const claimed = await unitIdsOf(command, id).select('wasSold').execute();
  const units = await lockUnitsById(
    command,
    claimed.map(({ unitId }) => unitId),
  );
  // One that was sold then may be back by now, at a cost that was never cut.
  const uncut = new Set(claimed.filter(({ wasSold }) => wasSold).map(({ unitId }) => unitId));
  await shiftCosts(
    command,
    id,
    units.filter((unit) => !uncut.has(unit.id)),
    protection.cut,
  );
  await shiftProfit(
    command,
    units.filter((unit) => uncut.has(unit.id)),
    protection.cut,
  );
  const credit = await db
    .from('balanceEntries')
    .selectAll()
    .where('refId', '=', id)
    .executeTakeFirstOrThrow();
  postBalances(command, [
    { ...reversalOf(credit, { recordedBy: actor.userId, note: reason }), refId: id },
  ]);
  db.send(db.update('priceProtections').set({ reversedAt: now }).where('id', '=', id));
  announce(command, protection);
  return { ...protection, reversedAt: now };
}

export const listPriceProtections = (
  command: Command,
  page: ParsedInputOf<Api['listPriceProtections']>,
) =>
  readPage(
    protections(command).where(sql<boolean>`store_ids <@ ${command.stores.covering()}::uuid[]`),
    newestFirst('createdAt'),
    page,
  );

export async function getPriceProtection(
  command: Command,
  { protectionId }: { protectionId: string },
) {
  const protection = await readProtection(command, protectionId);
  const items = await describedUnits(command)
    .where('id', 'in', unitIdsOf(command, protectionId))
    .execute();
  return { ...protection, items, nextCursor: null };
}
