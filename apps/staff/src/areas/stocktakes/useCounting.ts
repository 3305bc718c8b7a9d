import { useLingui } from '@lingui/react/macro';
import {
  codesOf,
  imeisIn,
  isInCount,
  normalizeCode,
  standingEntries,
  sum,
  unitCodeFault,
  type CountEntry,
  type Product,
  type Stocktake,
} from '@phone-retail/core';
import { useMemo } from 'react';
import { refuseScan, useCodeLookup } from '@/areas/catalog';
import {
  describeProblem,
  newId,
  till,
  useSavedWork,
  useWorkplace,
  type Match,
  type SavedWork,
} from '@/data';
import { playFeedback } from '@/device/feedback';
import { toast } from '@/ui';
import { useCountQueue } from './useCountQueue';

type Counted = Pick<CountEntry, 'kind' | 'productId' | 'code' | 'qty'>;

/** For the counter's own eyes, oldest first. What the server needs is in the queue. */
const RECENT: SavedWork<(CountEntry & { stocktakeId: string })[]> = {
  name: 'counts-1',
  initial: [],
};
const RECENT_KEPT = 1000;

/** What one person counts on this device. None of it needs the network. */
export function useCounting(stocktake: Stocktake) {
  const { t } = useLingui();
  const workplace = useWorkplace();
  const lookUp = useCodeLookup();
  const queue = useCountQueue(stocktake);
  const { value, read, update } = useSavedWork(RECENT);
  const stocktakeId = stocktake.id;

  const entries = useMemo(
    () => (value ?? []).filter((entry) => entry.stocktakeId === stocktakeId),
    [value, stocktakeId],
  );
  const standingOf = (productId: string | null) =>
    standingEntries(
      read().filter((entry) => entry.stocktakeId === stocktakeId && entry.productId === productId),
    );
  const scansOf = ({ productId, code }: Counted) =>
    standingOf(productId).filter((entry) => code !== null && entry.code === code);

  function remember(changed: CountEntry[]) {
    const byId = new Map(changed.map((entry) => [entry.id, { ...entry, stocktakeId }]));
    void update((recent) => {
      const merged = new Map([...recent.map((entry) => [entry.id, entry] as const), ...byId]);
      return [...merged.values()].slice(-RECENT_KEPT);
    });
  }

  function save(changed: CountEntry[]) {
    remember(changed);
    queue(changed).catch(() => {
      remember(changed.map((entry) => ({ ...entry, undone: !entry.undone })));
      refuseScan(t`This device could not store the count. Free some space, or use another.`);
    });
  }

  function record(counted: Counted) {
    const isRepeat = scansOf(counted).length > 0;
    // A repeat is sent all the same, since a colleague may have undone the first scan.
    save([{ ...counted, id: newId(), countedAt: till.now(), undone: false }]);
    playFeedback(isRepeat || !counted.productId ? 'notice' : 'accepted');
    if (isRepeat) toast.info(t`Scanned before. A phone counts once.`);
  }

  function take({ product, unit }: Match) {
    const { id: productId, name } = product;
    if (!isInCount(stocktake, product))
      return refuseScan(t`${name} is not part of this stocktake.`);
    if (unit) return record({ kind: 'unit', productId, code: codesOf(unit)[0] ?? null, qty: 1 });
    if (product.serialTracked)
      return refuseScan(t`Scan the IMEI of each ${name}, not its barcode.`);
    record({ kind: 'add', productId, code: null, qty: 1 });
  }

  /** Offline, another store's phone is unknown too. The server will tell the two apart. */
  function takeUnknown(code: string): boolean {
    const fault = unitCodeFault(code);
    if (!fault) record({ kind: 'unit', productId: null, code, qty: 1 });
    else if (fault === 'imei_check_digit') refuseScan(describeProblem(fault, code));
    else return false;
    return true;
  }

  async function scanOne(code: string) {
    const match =
      till.stockView(workplace).match(code) ?? (await lookUp(code, () => takeUnknown(code)));
    if (match) take(match);
  }

  return {
    entries,
    scan(text: string) {
      // A carton's code holds many.
      const imeis = imeisIn(text);
      for (const code of imeis.length > 0 ? imeis : [normalizeCode(text)]) void scanOne(code);
    },
    type(kind: 'add' | 'total', { id: productId }: Pick<Product, 'id'>, qty: number) {
      record({ kind, productId, code: null, qty });
    },
    undo({ id, kind, productId, code, qty, countedAt }: CountEntry) {
      const entry = { id, kind, productId, code, qty, countedAt };
      const repeats = scansOf(entry).filter((other) => other.id !== id);
      save([entry, ...repeats].map((each) => ({ ...each, undone: true })));
    },
    countedHere(productId: string): number {
      const standing = standingOf(productId);
      const units = new Set(standing.flatMap(({ code }) => code ?? []));
      return units.size + sum(standing.map(({ code, qty }) => (code ? 0 : qty)));
    },
  };
}

export type Counting = ReturnType<typeof useCounting>;
