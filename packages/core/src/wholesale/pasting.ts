import { LIMITS } from '../api/fields';
import type { ProblemCode } from '../api/problems';
import type { Product } from '../catalog/api';
import { codesOf, type Unit } from '../stock/api';
import type { PickedItem } from '../stock/picking';

const SEPARATORS = /[^0-9A-Z.+]+/;
/** An IMEI even with a digit lost, one that Excel has rounded, or a serial number. Not a price or a model. */
const CODE = /^(?:\d{14,}|\d\.\d+E\+\d+|(?=.*\d)(?=.*[A-Z])[0-9A-Z]{10,})$/;

/** "1.8699…" in a numbered list, and "8699….0" from a spreadsheet. */
const bare = (word: string) => word.replace(/^\d{1,4}\.(\d{14,})$/, '$1').replace(/\.0*$/, '');

/** The phones in a pasted list that can join those picked, and why each of the others cannot. */
export function pickListed(
  text: string,
  picked: readonly PickedItem[],
  lookUp: (code: string) => { product: Product; unit: Unit | null } | null,
  faultOf: (unit: Unit) => ProblemCode | null,
) {
  const words = text.normalize('NFKC').toUpperCase().split(SEPARATORS).map(bare);
  const earlier = new Set(picked.map(({ unitId }) => unitId));
  const firstCodes = new Map<string, string>();
  const items: PickedItem[] = [];
  const refusals: { code: string; why: ProblemCode }[] = [];

  for (const code of words.filter((word) => CODE.test(word))) {
    const { product, unit } = lookUp(code) ?? {};
    if (!product || !unit) {
      refusals.push({ code, why: 'unit_unknown' });
      continue;
    }
    const first = firstCodes.get(unit.id);
    // A row may give both IMEIs of one phone.
    if (first && first !== code) continue;
    firstCodes.set(unit.id, code);

    const isFull = picked.length + items.length >= LIMITS.lines;
    const why =
      first || earlier.has(unit.id)
        ? 'unit_repeated'
        : (faultOf(unit) ?? (isFull ? 'too_large' : null));
    const { id: productId, name } = product;
    if (why) refusals.push({ code, why });
    else
      items.push({
        productId,
        name,
        serialTracked: true,
        unitId: unit.id,
        codes: codesOf(unit),
        qty: 1,
      });
  }
  return { items, refusals };
}
