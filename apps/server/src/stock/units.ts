import { codeSpellings, codesOf } from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, statement, type Work } from '../platform';
import type { UnitRow } from './tables';

function unitsWithCodes({ db }: Pick<Work, 'db'>, codes: readonly string[]) {
  const ids = db.from('unitCodes').select('unitId').where('code', '=', anyOf(codes));
  return db
    .from('units')
    .selectAll()
    .where('id', '=', sql<string>`any(array(${ids}))`)
    .orderBy('id');
}

const indexByCode = (units: readonly UnitRow[]): Map<string, UnitRow> =>
  new Map(units.flatMap((unit) => codesOf(unit).map((code) => [code, unit])));

const firstMatch = (units: Map<string, UnitRow>, scanned: string) =>
  codeSpellings(scanned)
    .map((code) => units.get(code))
    .find((unit) => unit !== undefined);

export async function findUnit(work: Work, scanned: string): Promise<UnitRow | undefined> {
  const units = await unitsWithCodes(work, codeSpellings(scanned)).execute();
  return firstMatch(indexByCode(units), scanned);
}

const lockedUnits = statement((db, { codes }: { codes: readonly string[] }) =>
  unitsWithCodes({ db }, codes).forUpdate(),
);

/** Locks the units that have any of these codes, and returns them under each of their codes. */
export const lockUnitsByCode = async ({ db }: Work, codes: readonly string[]) =>
  indexByCode(codes.length > 0 ? await db.all(lockedUnits(db, { codes })) : []);

/** Locks the units that these scans name, and returns a way to look each one up. */
export async function lockUnits(work: Work, scans: readonly string[]) {
  const byCode = await lockUnitsByCode(work, scans.flatMap(codeSpellings));
  return (scanned: string) => firstMatch(byCode, scanned);
}

export const lockUnitsById = ({ db }: Work, ids: readonly string[]): Promise<UnitRow[]> =>
  db.from('units').selectAll().where('id', '=', anyOf(ids)).orderBy('id').forUpdate().execute();

export function updateUnits(
  work: Work,
  units: readonly { id: string; storeId: string }[],
  changes: Partial<UnitRow>,
): void {
  if (units.length === 0) return;
  const ids = units.map((unit) => unit.id);
  work.db.send(work.db.update('units').set(changes).where('id', '=', anyOf(ids)));
  for (const unit of units) work.changed('units', unit.id, unit.storeId);
}
