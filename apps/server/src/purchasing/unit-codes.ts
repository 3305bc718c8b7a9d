import { codesOf, normalizeCode, Problem, faultIn, type UnitCodes } from '@phone-retail/core';
import { anyOf, type Work } from '../platform';
import { bulkInsert } from '../stock';

export function checkCodes(units: readonly UnitCodes[]): void {
  const seen = new Set<string>();
  for (const unit of units) {
    const fault = faultIn(unit);
    if (fault) throw new Problem(fault.why, { subject: fault.code });
    for (const code of codesOf(unit)) {
      if (seen.has(code)) throw new Problem('unit_repeated', { subject: code });
      seen.add(code);
    }
  }
}

const insertCodes = bulkInsert('unitCodes', { code: 'text', unitId: 'uuid' });

export function fileCodes(work: Work, units: readonly (UnitCodes & { id: string })[]): void {
  insertCodes(
    work,
    units.flatMap((unit) => codesOf(unit).map((code) => ({ code, unitId: unit.id }))),
  );
}

/** After this the codes name nothing, and may be received afresh. */
export function freeCodes({ db }: Work, units: readonly UnitCodes[]): void {
  db.send(db.remove('unitCodes').where('code', '=', anyOf(units.flatMap(codesOf))));
}

export async function findUnitsOnFile({ db }: Work, input: { codes: string }) {
  const codes = normalizeCode(input.codes).split(',');
  const ids = db.from('unitCodes').select('unitId').where('code', '=', anyOf(codes));
  return { units: await db.from('units').selectAll().where('id', 'in', ids).execute() };
}
