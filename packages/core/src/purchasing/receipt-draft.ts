import type { Fen } from '../money';
import { isImei, unitCodeFault, type UnitCodeFault } from '../scan/codes';
import { codesOf, hasLeft, type Unit, type UnitCodes } from '../stock/api';

/** A line of a receipt that is still being scanned. */
export interface DraftLine {
  productId: string;
  name: string;
  serialTracked: boolean;
  /** Each box is scanned twice: IMEI1, then IMEI2. */
  twoImeis: boolean;
  qty: number;
  unitCost: Fen | null;
  units: UnitCodes[];
}

export const withUnits = (line: DraftLine, units: UnitCodes[]): DraftLine => ({
  ...line,
  units,
  qty: units.length,
});

/** Adds a normalized code to a line, or says why it cannot go on this receipt. */
export function scanUnit(
  lines: readonly DraftLine[],
  line: DraftLine,
  code: string,
): DraftLine | UnitCodeFault | 'unit_repeated' {
  const fault = unitCodeFault(code);
  if (fault) return fault;
  if ([line, ...lines].some(({ units }) => units.some((unit) => codesOf(unit).includes(code))))
    return 'unit_repeated';
  if (!isImei(code)) return withUnits(line, [...line.units, { sn: code }]);

  const last = line.units.at(-1);
  const isSecond = line.twoImeis && last?.imei && !last.imei2;
  return withUnits(
    line,
    isSecond
      ? [...line.units.slice(0, -1), { ...last, imei2: code }]
      : [...line.units, { imei: code }],
  );
}

/** Why a unit that is on file cannot come in as this product. One that has left may come back. */
export function objectionToArrival(unit: Pick<Unit, 'status' | 'productId'>, productId: string) {
  if (!hasLeft(unit)) return 'unit_already_in_stock';
  return unit.productId === productId ? null : 'unit_wrong_product';
}
