import * as z from 'zod';

export const UNIT_VIOLATIONS = [
  'unit_required',
  'unit_repeated',
  'unit_unknown',
  'unit_wrong_product',
  'unit_sold',
  'unit_faulty',
  'unit_elsewhere',
  'unit_in_transit',
  'unit_reserved',
] as const;
export type UnitViolation = (typeof UNIT_VIOLATIONS)[number];

export const isUnitViolation = (code: string): code is UnitViolation =>
  UNIT_VIOLATIONS.some((violation) => violation === code);

/** Something wrong with the goods on a line. Online it refuses the sale; offline it is flagged. */
export const Violation = z.object({
  code: z.enum([...UNIT_VIOLATIONS, 'product_unavailable', 'short_stock']),
  /** The index of the line. */
  line: z.int(),
});
export type Violation = z.output<typeof Violation>;

interface UnitFacts {
  id: string;
  productId: string;
  storeId: string;
  status: string;
  reservedBy: string | null;
}

export interface LineGoods {
  product: { id: string; active: boolean; serialTracked: boolean; service: boolean };
  qty: number;
  imei?: string | null | undefined;
  /** The unit that `imei` names, if the company has one. */
  unit?: UnitFacts | undefined;
  /** The store's quantity of the product, less what other orders hold. */
  available: number;
}

export interface SalePlace {
  storeId: string;
  orderId: string;
}

/** Why this order cannot sell this unit, if it cannot. */
export function unitViolation(unit: UnitFacts, place: SalePlace): UnitViolation | null {
  if (unit.status === 'faulty') return 'unit_faulty';
  if (unit.status === 'sold') return 'unit_sold';
  if (unit.status === 'transit') return 'unit_in_transit';
  if (unit.status !== 'in_stock') return 'unit_unknown';
  if (unit.storeId !== place.storeId) return 'unit_elsewhere';
  if (unit.reservedBy !== null && unit.reservedBy !== place.orderId) return 'unit_reserved';
  return null;
}

export function goodsViolations(lines: readonly LineGoods[], place: SalePlace): Violation[] {
  const unitsSeen = new Set<string>();
  const qtyTaken = new Map<string, number>();

  function checkUnit({ product, qty, imei, unit }: LineGoods): UnitViolation | null {
    if (!imei || qty !== 1) return 'unit_required';
    if (!unit) return 'unit_unknown';
    if (unit.productId !== product.id) return 'unit_wrong_product';
    if (unitsSeen.has(unit.id)) return 'unit_repeated';
    unitsSeen.add(unit.id);
    return unitViolation(unit, place);
  }

  function checkQty({ product, qty, available }: LineGoods): 'short_stock' | null {
    const taken = (qtyTaken.get(product.id) ?? 0) + qty;
    qtyTaken.set(product.id, taken);
    return !product.service && taken > available ? 'short_stock' : null;
  }

  return lines.flatMap((goods, line) => {
    const violations: Violation[] = [];
    if (!goods.product.active) violations.push({ code: 'product_unavailable', line });
    const code = goods.product.serialTracked ? checkUnit(goods) : checkQty(goods);
    if (code) violations.push({ code, line });
    return violations;
  });
}
