import {
  api,
  isProblem,
  LIMITS,
  sum,
  type DraftLine,
  type Product,
  type StockReceipt,
} from '@phone-retail/core';
import { command, newId, till, useSavedWork, useWorkplace, type SavedWork } from '@/data';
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

/** `isWhole` is false if the receipt was booked earlier, before its last changes here. */
export interface Booked {
  receipt: StockReceipt;
  isWhole: boolean;
}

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

  async function book({ id, supplier, note, lines }: Draft): Promise<Booked> {
    try {
      const receipt = await command(api.receiveStock, {
        id: id ?? undefined,
        storeId,
        supplierId: supplier?.id,
        note,
        lines: [...lines].reverse().map(({ productId, qty, unitCost, units }) => ({
          productId,
          qty,
          unitCost: unitCost ?? undefined,
          units,
        })),
      });
      return { receipt, isWhole: true };
    } catch (error) {
      if (!id || !isProblem(error, 'already_exists')) throw error;
      const receipt = await till.account.call(api.getStockReceipt, { receiptId: id });
      return { receipt, isWhole: receipt.qty === sum(lines.map(({ qty }) => qty)) };
    }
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
