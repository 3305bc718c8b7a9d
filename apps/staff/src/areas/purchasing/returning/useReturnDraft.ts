import { useLingui } from '@lingui/react/macro';
import {
  api,
  codesOf,
  LIMITS,
  pickingFault,
  piecesIn,
  sum,
  type Fen,
  type Unit,
} from '@phone-retail/core';
import { refuseScan } from '@/areas/catalog';
import {
  command,
  describeProblem,
  newId,
  till,
  useSavedWork,
  useWorkplace,
  type Match,
  type SavedWork,
} from '@/data';
import { playFeedback } from '@/device/feedback';
import { bookOnce, type Booked } from '../book-once';
import type { ChosenSupplier } from '../suppliers/SupplierChoice';

export interface ReturnLine {
  /** The unit's id, or else the product's. */
  key: string;
  productId: string;
  name: string;
  imei?: string | undefined;
  qty: number;
  faulty: boolean;
  unitCost: Fen | null;
}

interface Draft {
  /** Kept with the lines, so that sending them again after a lost reply returns nothing twice. */
  id: string | null;
  supplier: ChosenSupplier | null;
  note: string;
  lines: ReturnLine[];
}

const RETURN: SavedWork<Draft> = {
  name: 'supplier-return-1',
  initial: { id: null, supplier: null, note: '', lines: [] },
  private: true,
};

export const creditFor = (lines: readonly ReturnLine[]): Fen =>
  sum(lines.map(({ qty, unitCost }) => qty * (unitCost ?? 0)));

/** The goods being picked to go back, which survive a reload. */
export function useReturnDraft() {
  const { t } = useLingui();
  const workplace = useWorkplace();
  const { storeId } = workplace;
  const { value, read, update } = useSavedWork(RETURN);

  const edit = (changes: Partial<Draft>) => void update((draft) => ({ ...draft, ...changes }));
  const setLines = (lines: ReturnLine[]) =>
    edit({ id: lines.length > 0 ? (read().id ?? newId()) : null, lines });
  const without = (key: string) => read().lines.filter((line) => line.key !== key);

  function objectionTo(unit: Unit) {
    if (read().lines.some(({ key }) => key === unit.id)) return 'unit_repeated';
    return pickingFault(unit, storeId, unit.status === 'faulty' ? 'faulty' : 'in_stock');
  }

  function lineFor({ product: { id: productId, name }, unit }: Match): ReturnLine {
    if (unit) {
      const [imei] = codesOf(unit);
      return {
        key: unit.id,
        productId,
        name,
        imei,
        qty: 1,
        faulty: unit.status === 'faulty',
        unitCost: unit.cost ?? null,
      };
    }
    const listed = read().lines.find(({ key }) => key === productId);
    if (listed) return { ...listed, qty: Math.min(listed.qty + 1, LIMITS.qty) };
    const level = till
      .stockView(workplace)
      .levelsOf(productId)
      .find((each) => each.storeId === storeId);
    return {
      key: productId,
      productId,
      name,
      qty: 1,
      faulty: (level?.faulty ?? 0) > 0,
      unitCost: level?.cost ?? null,
    };
  }

  function add(match: Match) {
    const { product, unit } = match;
    if (product.service) return refuseScan(describeProblem('not_stocked'));
    if (product.serialTracked && !unit)
      return refuseScan(t`Scan the IMEI of each phone that goes back.`);
    const objection = unit && objectionTo(unit);
    if (objection) return refuseScan(describeProblem(objection, codesOf(unit)[0]));
    const line = lineFor(match);
    setLines([line, ...without(line.key)]);
    playFeedback('accepted');
  }

  async function submit(supplierId: string): Promise<Booked> {
    const { note, lines } = read();
    const id = read().id ?? newId();
    const sending = command(api.returnToSupplier, {
      id,
      storeId,
      supplierId,
      note,
      lines: lines.map(({ productId, qty, imei, faulty, unitCost }) => ({
        productId,
        qty,
        imei,
        faulty,
        unitCost: unitCost ?? undefined,
      })),
    });
    const sent = { id, supplierId, qty: piecesIn(lines), totalCost: creditFor(lines) };
    const booked = await bookOnce(sent, sending);
    await update((draft) => (booked.isWhole ? RETURN.initial : { ...draft, id: newId() }));
    return booked;
  }

  return {
    ...(value ?? RETURN.initial),
    edit,
    add,
    replace: (line: ReturnLine) =>
      setLines(read().lines.map((each) => (each.key === line.key ? line : each))),
    remove: ({ key }: ReturnLine) => setLines(without(key)),
    submit,
  };
}

export type ReturnDraft = ReturnType<typeof useReturnDraft>;
