import { LIMITS } from '../api/fields';
import { parseYuan, sum, type Fen } from '../money';
import { unitCodeFault, type UnitCodeFault } from '../scan/codes';
import { readLabel, type LabelCode } from '../scan/labels';
import { codesOf, hasLeft, type Unit, type UnitCodes } from '../stock/api';

export interface DraftUnit extends UnitCodes {
  /** In place of its line's. */
  cost?: Fen | undefined;
}

/** A line of a receipt that is still being scanned. */
export interface DraftLine {
  productId: string;
  name: string;
  serialTracked: boolean;
  /** Whether two IMEIs in a row are one phone. Null until someone has said. */
  twoImeis: boolean | null;
  qty: number;
  unitCost: Fen | null;
  units: DraftUnit[];
}

export interface ScanRefusal {
  code: string;
  why:
    UnitCodeFault | 'unit_repeated' | 'unit_already_in_stock' | 'unit_wrong_product' | 'too_large';
}

export const withUnits = (line: DraftLine, units: DraftUnit[]): DraftLine => ({
  ...line,
  units,
  qty: units.length,
});

export const costOfLine = ({ serialTracked, units, qty, unitCost }: DraftLine): Fen =>
  serialTracked ? sum(units.map(({ cost }) => cost ?? unitCost ?? 0)) : qty * (unitCost ?? 0);

/** Why a unit's codes cannot go on file. A maker's serial number may be any run of digits. */
export function faultIn(unit: UnitCodes): ScanRefusal | null {
  for (const code of codesOf(unit)) {
    const why = code === unit.sn ? serialFault(code) : imeiFault(code);
    if (why) return { code, why };
  }
  return null;
}

const serialFault = (code: string) =>
  unitCodeFault(code) === 'serial_shape' ? 'serial_shape' : null;

const imeiFault = (code: string) => (code.includes('E+') ? 'imei_length' : unitCodeFault(code));

/** Why a unit that is on file cannot come in as this product. One that has left may come back. */
export function objectionToArrival(unit: Pick<Unit, 'status' | 'productId'>, productId: string) {
  if (!hasLeft(unit)) return 'unit_already_in_stock';
  return unit.productId === productId ? null : 'unit_wrong_product';
}

/** The empty place on a unit that a code would fill, if it belongs to the same box. */
function slotOn(
  unit: UnitCodes | undefined,
  { kind, marked }: LabelCode,
  twoImeis: boolean | null,
) {
  if (!unit || kind === 'barcode') return null;
  if (!unit[kind]) return kind;
  return kind === 'imei' && !marked && twoImeis && !unit.imei2 ? 'imei2' : null;
}

function gather(
  units: DraftUnit[],
  codes: readonly LabelCode[],
  twoImeis: boolean | null,
): DraftUnit[] {
  for (const each of codes) {
    const last = units.at(-1);
    const slot = slotOn(last, each, twoImeis);
    if (last && slot) last[slot] = each.code;
    else if (each.kind !== 'barcode') units.push({ [each.kind]: each.code });
  }
  return units;
}

/** A label's codes that name units. Beside IMEIs, an unmarked one may be the carton's own number. */
export function unitCodesOn(label: readonly LabelCode[]): LabelCode[] {
  const hasImeis = label.some(({ kind }) => kind === 'imei');
  return label.filter(
    ({ kind, marked }) => kind !== 'barcode' && (kind !== 'sn' || marked || !hasImeis),
  );
}

/** Whether a label's IMEIs could as well be half as many phones, with two each. */
export function mayBePairs(codes: readonly LabelCode[]): boolean {
  const unmarked = codes.filter(({ kind, marked }) => kind === 'imei' && !marked).length;
  return unmarked > 0 && unmarked % 2 === 0 && codes.every(({ kind }) => kind !== 'imei2');
}

const COST_AT_END = /(?:^|[\s,;])(¥?(?:\d{1,3}(?:,\d{3})+|\d{1,7})(?:\.\d{1,2})?)元?[\s,;]*$/;

/** A pasted list: a phone to a row, with its codes and then perhaps its cost. */
export function readUnitList(text: string, twoImeis: boolean | null): DraftUnit[] {
  const units: DraftUnit[] = [];
  for (const row of text.normalize('NFKC').split(/[\r\n]+/)) {
    const [tail = '', yuan = ''] = COST_AT_END.exec(row.trimEnd()) ?? [];
    // A heading is a word alone, and must not pass for a serial number.
    const codes = readLabel(row.trimEnd().slice(0, tail ? -tail.length : undefined)).filter(
      ({ code }) => /\d/.test(code),
    );
    if (codes.length > 0 && codes.every(({ kind, marked }) => marked && kind !== 'imei')) {
      gather(units, codes, twoImeis);
      continue;
    }
    const isOnePhone = codes.filter(({ kind }) => kind === 'imei').length <= 2;
    const cost = parseYuan(yuan);
    for (const unit of gather([], codes, isOnePhone || twoImeis)) {
      units.push(cost === null ? unit : { ...unit, cost });
    }
  }
  return units;
}

type Objection = (code: string) => ScanRefusal['why'] | null;

/** Tells units that can join the receipt from those that cannot. */
export function vetUnits(
  lines: readonly DraftLine[],
  units: readonly DraftUnit[],
  objectionTo: Objection,
) {
  const seen = new Set(lines.flatMap((line) => line.units.flatMap(codesOf)));
  const room = LIMITS.qty - sum(lines.map((line) => line.units.length));
  const accepted: DraftUnit[] = [];
  const refusals: ScanRefusal[] = [];

  function refusalOf(unit: DraftUnit): ScanRefusal | null {
    const codes = codesOf(unit);
    for (const [at, code] of codes.entries()) {
      const isRepeated = seen.has(code) || codes.indexOf(code) < at;
      const why = isRepeated
        ? 'unit_repeated'
        : accepted.length >= room
          ? 'too_large'
          : objectionTo(code);
      if (why) return { code, why };
    }
    return faultIn(unit);
  }
  for (const unit of units) {
    const refusal = refusalOf(unit);
    if (refusal) refusals.push(refusal);
    else accepted.push(unit);
    if (!refusal) for (const code of codesOf(unit)) seen.add(code);
  }
  return { accepted, refusals };
}

/** Puts one scan's codes on a line. A code scanned alone may complete the box before it. */
export function scanOnto(
  lines: readonly DraftLine[],
  line: DraftLine,
  codes: readonly LabelCode[],
  objectionTo: Objection,
) {
  const { accepted, refusals } = vetUnits(lines, gather([], codes, line.twoImeis), objectionTo);
  const [only] = codes;
  const last = line.units.at(-1);
  const slot =
    only && codes.length === 1 && accepted.length === 1 && slotOn(last, only, line.twoImeis);
  const units = slot
    ? [...line.units.slice(0, -1), { ...last, [slot]: only.code }]
    : [...line.units, ...accepted];
  return { line: withUnits(line, units), accepted, refusals };
}

/** Takes off the lines each unit that the company's own records object to. */
export function withoutObjected(lines: readonly DraftLine[], onFile: readonly Unit[]) {
  const byCode = new Map(onFile.flatMap((unit) => codesOf(unit).map((code) => [code, unit])));
  const refusals: ScanRefusal[] = [];

  function mayStay(unit: DraftUnit, productId: string): boolean {
    for (const code of codesOf(unit)) {
      const known = byCode.get(code);
      const why = known && objectionToArrival(known, productId);
      if (!why) continue;
      refusals.push({ code, why });
      return false;
    }
    return true;
  }
  const kept = lines.map((line) =>
    line.serialTracked
      ? withUnits(
          line,
          line.units.filter((unit) => mayStay(unit, line.productId)),
        )
      : line,
  );
  return { lines: kept, refusals };
}
