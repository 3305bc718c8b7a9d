import {
  codesOf,
  hasLeft,
  MAX_FEN,
  Problem,
  sum,
  unitCodeFault,
  type Api,
  type ParsedInputOf,
  type UnitCodes,
} from '@phone-retail/core';
import { holdProducts, type ProductRow } from '../catalog';
import { found, newId, type Command, type Work } from '../platform';
import { bringIn, lockUnitsByCode, updateUnits, type Movement, type UnitRow } from '../stock';

type ReceiptRequest = ParsedInputOf<Api['receiveStock']>;
type ReceiptLine = Required<ReceiptRequest['lines'][number]>;

function checkLine({ qty, units }: ReceiptLine, product: ProductRow): void {
  const subject = product.name;
  if (product.service) throw new Problem('not_stocked', { subject });
  const unitsNeeded = product.serialTracked ? qty : 0;
  if (units.length !== unitsNeeded || units.some((unit) => codesOf(unit).length === 0)) {
    throw new Problem('unit_count_mismatch', { subject });
  }
}

function checkCodes(units: readonly UnitCodes[]): void {
  const seen = new Set<string>();
  for (const unit of units) {
    for (const code of codesOf(unit)) {
      // A maker's serial number may be any run of digits, so only IMEIs are held to their shape.
      const fault = code === unit.sn ? serialFault(code) : unitCodeFault(code);
      if (fault) throw new Problem(fault, { subject: code });
      if (seen.has(code)) throw new Problem('unit_repeated', { subject: code });
      seen.add(code);
    }
  }
}

const serialFault = (code: string) =>
  unitCodeFault(code) === 'serial_shape' ? 'serial_shape' : null;

/** The unit that is coming back after a sale, or undefined if all its codes are new. */
function returningUnit(codes: UnitCodes, productId: string, onFile: Map<string, UnitRow>) {
  const subject = codesOf(codes).find((code) => onFile.has(code));
  const unit = onFile.get(subject ?? '');
  if (!unit) return undefined;
  if (!hasLeft(unit)) throw new Problem('unit_already_in_stock', { subject });
  if (unit.productId !== productId) throw new Problem('unit_wrong_product', { subject });
  if (codesOf(codes).some((code) => onFile.get(code) !== unit)) {
    throw new Problem('unit_codes_conflict', { subject });
  }
  return unit;
}

async function receiveUnits(work: Work, storeId: string, lines: readonly ReceiptLine[]) {
  const allUnits = lines.flatMap((line) => line.units);
  checkCodes(allUnits);
  const onFile = await lockUnitsByCode(work, allUnits.flatMap(codesOf));

  const added: UnitRow[] = [];
  const movements: Movement[] = [];
  for (const { productId, unitCost: cost, units } of lines) {
    for (const codes of units) {
      const arrival = { storeId, cost, status: 'in_stock' } as const;
      let unit = returningUnit(codes, productId, onFile);
      if (unit) {
        updateUnits(work, [{ id: unit.id, storeId }], arrival);
        // So that its other code, later on this receipt, is refused.
        unit.status = 'in_stock';
      } else {
        const { imei = null, imei2 = null, sn = null } = codes;
        unit = {
          ...arrival,
          id: newId(),
          productId,
          imei,
          imei2,
          sn,
          reservedBy: null,
          receivedAt: work.now,
        };
        added.push(unit);
        work.changed('units', unit.id, storeId);
      }
      movements.push({ productId, storeId, unitId: unit.id, qty: 1, value: cost });
    }
  }
  work.db.insert('units', added);
  work.db.insert(
    'unitCodes',
    added.flatMap((unit) => codesOf(unit).map((code) => ({ code, unitId: unit.id }))),
  );
  return movements;
}

export async function receiveStock(command: Command, input: ReceiptRequest) {
  const { storeId } = input;
  const products = await holdProducts(command, input.lines);
  const lines = input.lines.map((asked) => {
    const product = found(products.get(asked.productId));
    const line = { ...asked, unitCost: asked.unitCost ?? product.cost, units: asked.units ?? [] };
    checkLine(line, product);
    return line;
  });
  if (sum(lines.map((line) => line.qty * line.unitCost)) > MAX_FEN) {
    throw new Problem('amount_too_large');
  }

  const receipt = {
    id: input.id ?? newId(),
    storeId,
    receivedBy: command.actor.userId,
    note: input.note ?? '',
    createdAt: command.now,
  };
  command.db.insert('stockReceipts', [receipt]);

  const unitMovements = await receiveUnits(command, storeId, lines);
  const bulkMovements = lines
    .filter((line) => line.units.length === 0)
    .map(({ productId, qty, unitCost }) => ({
      productId,
      storeId,
      unitId: null,
      qty,
      value: qty * unitCost,
    }));
  const cause = { reason: 'receipt', refId: receipt.id, happenedAt: command.now } as const;
  await bringIn(command, cause, [...unitMovements, ...bulkMovements]);
  return { ...receipt, lines };
}
