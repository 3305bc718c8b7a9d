import {
  api,
  costOfLine,
  LIMITS,
  piecesIn,
  sum,
  type DraftLine,
  type Product,
} from '@phone-retail/core';
import { command, newId, useSavedWork, useWorkplace, type SavedWork } from '@/data';
import { bookOnce, type Booked } from '../book-once';
import type { ChosenSupplier } from '../suppliers/SupplierChoice';

interface Draft {
  /** Kept with the lines, so that sending them again after a lost reply receives nothing twice. */
  id: string | null;
  supplier: ChosenSupplier | null;
  note: string;
  /** The first is the one that IMEIs are scanned onto. */
  lines: DraftLine[];
}

const RECEIPT: SavedWork<Draft> = {
  name: 'receipt-1',
  initial: { id: null, supplier: null, note: '', lines: [] },
  private: true,
};

/** The receipt being scanned, which survives a reload. */
export function useReceiptDraft() {
  const { storeId } = useWorkplace();
  const { value, read, update } = useSavedWork(RECEIPT);

  const edit = (changes: Partial<Draft>) => void update((draft) => ({ ...draft, ...changes }));
  const setLines = (lines: DraftLine[]) =>
    edit({ id: lines.length > 0 ? (read().id ?? newId()) : null, lines });
  const without = (productId: string) =>
    read().lines.filter((line) => line.productId !== productId);

  function addProduct({ id: productId, name, serialTracked, cost }: Product) {
    const fresh = {
      productId,
      name,
      serialTracked,
      twoImeis: null,
      qty: 0,
      unitCost: cost ?? null,
      units: [],
    };
    const line = read().lines.find((each) => each.productId === productId) ?? fresh;
    const qty = serialTracked ? line.qty : Math.min(line.qty + 1, LIMITS.qty);
    setLines([{ ...line, qty }, ...without(productId)]);
  }

  function book({ id: savedId, supplier, note, lines }: Draft): Promise<Booked> {
    const id = savedId ?? newId();
    const isPriced = lines.every(({ unitCost }) => unitCost !== null);
    const totalCost = isPriced ? sum(lines.map(costOfLine)) : undefined;
    return bookOnce(
      { id, supplierId: supplier?.id ?? null, qty: piecesIn(lines), totalCost },
      command(api.receiveStock, {
        id,
        storeId,
        supplierId: supplier?.id,
        note,
        lines: [...lines].reverse().map(({ productId, qty, unitCost, units }) => ({
          productId,
          qty,
          unitCost: unitCost ?? undefined,
          units,
        })),
      }),
    );
  }

  async function submit(): Promise<Booked> {
    const booked = await book(read());
    await update((draft) => (booked.isWhole ? RECEIPT.initial : { ...draft, id: newId() }));
    return booked;
  }

  return {
    ...(value ?? RECEIPT.initial),
    isLoaded: value !== null,
    readLines: () => read().lines,
    edit,
    setLines,
    addProduct,
    replace: (line: DraftLine) =>
      setLines(read().lines.map((each) => (each.productId === line.productId ? line : each))),
    makeCurrent: (line: DraftLine) => setLines([line, ...without(line.productId)]),
    remove: (productId: string) => setLines(without(productId)),
    submit,
  };
}

export type ReceiptDraft = ReturnType<typeof useReceiptDraft>;
