import { useLingui } from '@lingui/react/macro';
import {
  asPickedLine,
  codeSpellings,
  codesOf,
  imeisIn,
  LIMITS,
  piecesOf,
  type PickedItem,
  type PickedLine,
  type ProblemCode,
  type Product,
  type Unit,
} from '@phone-retail/core';
import { refuseScan, useCodeLookup } from '@/areas/catalog';
import { describeProblem, newId, useSavedWork, type SavedWork } from '@/data';
import { playFeedback } from '@/device/feedback';

export interface PickingRules {
  /** Why these items hold too much of a product, if they do. */
  excess: (productId: string, items: readonly PickedItem[]) => ProblemCode | null;
  /** Why a unit cannot be taken. Without it, phones are counted like other goods. */
  unitFault?: (unit: Unit) => ProblemCode | null;
  /** Units that are taken as they are, with no look-up. */
  awaited?: readonly PickedItem[];
  /** Ids that the server has. A draft under one of them was booked, though its reply was lost. */
  booked?: readonly string[];
}

interface Draft {
  /** Kept with the items, so that sending them again after a lost reply moves nothing twice. */
  id: string;
  /** The latest scan comes first. */
  items: PickedItem[];
  note: string;
}

const DRAFTS: SavedWork<Record<string, Draft | undefined>> = { name: 'picking-1', initial: {} };

const piecesItem = ({ id, name, serialTracked }: Product): PickedItem => ({
  productId: id,
  name,
  serialTracked,
  unitId: null,
  codes: [],
  qty: 1,
});

/** Goods being scanned for the document that `key` names. They survive a reload. */
export function usePickedGoods(key: string, rules: PickingRules) {
  const { t } = useLingui();
  const lookUp = useCodeLookup();
  const { value, read, update } = useSavedWork(DRAFTS);

  const unlessBooked = (draft: Draft | undefined) =>
    draft && !rules.booked?.includes(draft.id) ? draft : undefined;
  const shown = unlessBooked(value?.[key]);
  const current = (): Draft => unlessBooked(read()[key]) ?? { id: newId(), items: [], note: '' };
  const clear = () =>
    update((drafts) => Object.fromEntries(Object.entries(drafts).filter(([name]) => name !== key)));
  function change(changes: Partial<Draft>) {
    const draft = { ...current(), ...changes };
    void (draft.items.length > 0 ? update((drafts) => ({ ...drafts, [key]: draft })) : clear());
  }
  const isSame = (a: PickedItem, b: PickedItem) =>
    a.productId === b.productId && a.unitId === b.unitId;

  /** False if the rules refuse it, and the user has been told why. */
  function propose(item: PickedItem, items: PickedItem[]): boolean {
    const fault = items.length > LIMITS.lines ? 'too_large' : rules.excess(item.productId, items);
    if (fault) refuseScan(describeProblem(fault, item.codes[0] ?? item.name));
    else change({ items });
    return !fault;
  }

  function add(item: PickedItem) {
    const { items } = current();
    const earlier = items.find((other) => isSame(other, item));
    if (earlier?.unitId) return refuseScan(describeProblem('unit_repeated', item.codes[0]));
    const added = { ...item, qty: Math.min((earlier?.qty ?? 0) + 1, LIMITS.qty) };
    if (propose(item, [added, ...items.filter((other) => other !== earlier)]))
      playFeedback('accepted');
  }

  /** Zero takes the item off the list. */
  function setQty(item: PickedItem, qty: number) {
    const { items } = current();
    const listed = items.some((other) => isSame(other, item)) ? items : [item, ...items];
    const changed = listed
      .map((other) => (isSame(other, item) ? { ...other, qty } : other))
      .filter((other) => other.qty > 0);
    const isMore = piecesOf(item.productId, changed) > piecesOf(item.productId, items);
    if (isMore) propose(item, changed);
    else change({ items: changed });
  }

  function pick(product: Product, unit: Unit | null = null) {
    if (product.service) return refuseScan(describeProblem('not_stocked'));
    if (!product.serialTracked || !rules.unitFault) return add(piecesItem(product));
    if (!unit) return refuseScan(t`Scan the phone's IMEI, not the product's barcode.`);
    const codes = codesOf(unit);
    const fault = rules.unitFault(unit);
    if (fault) refuseScan(describeProblem(fault, codes[0]));
    else add({ ...piecesItem(product), unitId: unit.id, codes });
  }

  async function scan(text: string) {
    // A carton's code holds many IMEIs, and a box's may hold both of one phone.
    const imeis = imeisIn(text);
    const taken = new Set<string>();
    for (const code of imeis.length > 0 ? imeis : [text]) {
      if (taken.has(code)) continue;
      const spellings = codeSpellings(code);
      const awaited = rules.awaited?.find(({ codes }) =>
        codes.some((each) => spellings.includes(each)),
      );
      const match = awaited ? null : await lookUp(code);
      if (awaited) add(awaited);
      if (match) pick(match.product, match.unit);
      for (const other of awaited?.codes ?? codesOf(match?.unit ?? {})) taken.add(other);
    }
  }

  /** The draft is kept if `send` fails. */
  async function submit<Reply>(
    send: (draft: { id: string; lines: PickedLine[]; note: string }) => Promise<Reply>,
  ) {
    const { id, items, note } = current();
    const reply = await send({ id, lines: items.map(asPickedLine).reverse(), note });
    await clear();
    return reply;
  }

  return {
    isLoading: value === null,
    items: shown?.items ?? [],
    note: shown?.note ?? '',
    setNote: (note: string) => change({ note }),
    setItems: (items: PickedItem[]) => change({ items }),
    setQty,
    pick,
    scan,
    submit,
  };
}

export type PickedGoods = ReturnType<typeof usePickedGoods>;
