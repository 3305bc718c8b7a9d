import { useLingui } from '@lingui/react/macro';
import {
  api,
  imeisIn,
  LIMITS,
  normalizeCode,
  scanUnit,
  type DraftLine,
  type Product,
} from '@phone-retail/core';
import { refuseScan, useCodeLookup } from '@/areas/catalog';
import {
  command,
  describeProblem,
  newId,
  till,
  useSavedWork,
  useWorkplace,
  type SavedWork,
} from '@/data';
import { playFeedback } from '@/device/feedback';

interface Draft {
  /** Kept with the lines, so that sending them again after a lost reply receives nothing twice. */
  id: string | null;
  /** The first is the one that IMEIs are scanned onto. */
  lines: DraftLine[];
}

const RECEIPT: SavedWork<Draft> = {
  name: 'receipt-1',
  initial: { id: null, lines: [] },
  private: true,
};

/** The receipt being scanned, which survives a reload. */
export function useReceiptDraft() {
  const { t } = useLingui();
  const workplace = useWorkplace();
  const lookUp = useCodeLookup();
  const { value, read, update } = useSavedWork(RECEIPT);

  const setLines = (change: (lines: DraftLine[]) => DraftLine[]) =>
    void update(({ id, lines }) => {
      const changed = change(lines);
      return { id: changed.length > 0 ? (id ?? newId()) : null, lines: changed };
    });
  const remove = (productId: string) =>
    setLines((lines) => lines.filter((line) => line.productId !== productId));
  const replace = (line: DraftLine) =>
    setLines((lines) => lines.map((each) => (each.productId === line.productId ? line : each)));

  function addProduct({ id: productId, name, serialTracked, service, cost }: Product) {
    if (service) return refuseScan(describeProblem('not_stocked'));
    setLines((lines) => {
      const fresh = {
        productId,
        name,
        serialTracked,
        twoImeis: false,
        qty: 0,
        unitCost: cost ?? null,
        units: [],
      };
      const line = lines.find((each) => each.productId === productId) ?? fresh;
      const qty = serialTracked ? line.qty : Math.min(line.qty + 1, LIMITS.qty);
      return [{ ...line, qty }, ...lines.filter((each) => each !== line)];
    });
    playFeedback('accepted');
  }

  function addUnit(code: string) {
    const { lines } = read();
    const [line] = lines;
    if (!line) return;
    const inStock = till.stockView(workplace).match(code)?.unit?.status === 'in_stock';
    const result = inStock ? 'unit_already_in_stock' : scanUnit(lines, line, code);
    if (typeof result === 'string') return refuseScan(describeProblem(result, code));
    replace(result);
    playFeedback('accepted');
  }

  async function scan(text: string) {
    const cached = till.stockView(workplace).match(text);
    if (cached && !cached.unit) return addProduct(cached.product);

    if (read().lines[0]?.serialTracked) {
      // A carton's code or a pasted list holds many.
      const imeis = imeisIn(text);
      return (imeis.length > 0 ? imeis : [normalizeCode(text)]).forEach(addUnit);
    }
    const match = await lookUp(text, () => {
      refuseScan(t`Choose the product first, then scan its IMEIs.`);
      return true;
    });
    if (match?.unit?.status === 'in_stock')
      refuseScan(describeProblem('unit_already_in_stock', text));
    else if (match) addProduct(match.product);
  }

  async function submit() {
    const { id, lines } = read();
    await command(api.receiveStock, {
      id: id ?? undefined,
      storeId: workplace.storeId,
      lines: lines.map(({ productId, qty, unitCost, units }) => ({
        productId,
        qty,
        unitCost: unitCost ?? undefined,
        units,
      })),
    });
    await update(() => RECEIPT.initial);
  }

  return { lines: value?.lines, addProduct, scan, replace, remove, submit };
}
