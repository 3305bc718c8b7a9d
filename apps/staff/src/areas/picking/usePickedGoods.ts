import { useLingui } from '@lingui/react/macro';
import {
  asPickedLine,
  codeSpellings,
  codesOf,
  imeisIn,
  isSameGoods,
  itemsBeyond,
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
import { toast } from '@/ui';

export interface PickingRules {
  /** Why these items hold too much of a product, if they do. */
  excess: (productId: string, items: readonly PickedItem[]) => ProblemCode | null;
  /** Why a unit cannot be taken. Without it, phones are counted like other goods. */
  unitFault?: (unit: Unit) => ProblemCode | null;
  /** Units that are taken as they are, with no look-up. */
  awaited?: readonly PickedItem[];
  /** What the server has. A draft under one of these ids was booked, though its reply was lost. */
  booked?: readonly { id: string; items: readonly PickedItem[] }[];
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

/** What was added to a draft after it had been booked is a draft of its own. */
const restOf = (draft: Draft, booked: readonly PickedItem[]): Draft => ({
  ...draft,
  id: newId(),
  items: itemsBeyond(draft.items, booked),
});

/** Goods being scanned for the document that `key` names. They survive a reload. */
export function usePickedGoods(key: string, rules: PickingRules) {
  const { t } = useLingui();
  const lookUp = useCodeLookup();
  const { value, read, update } = useSavedWork(DRAFTS);

  function unlessBooked(draft: Draft | undefined) {
    const booked = rules.booked?.find(({ id }) => id === draft?.id);
    return draft && booked ? restOf(draft, booked.items) : draft;
  }
  const shown = unlessBooked(value?.[key]);
  const current = (): Draft => unlessBooked(read()[key]) ?? { id: newId(), items: [], note: '' };
  const save = (draft: Draft) =>
    update((drafts) =>
      draft.items.length > 0
        ? { ...drafts, [key]: draft }
        : Object.fromEntries(Object.entries(drafts).filter(([name]) => name !== key)),
    );
  const change = (changes: Partial<Draft>) => void save({ ...current(), ...changes });

  /** False if the rules refuse it, and the user has been told why. */
  function propose(item: PickedItem, items: PickedItem[]): boolean {
    const fault = items.length > LIMITS.lines ? 'too_large' : rules.excess(item.productId, items);
    if (fault) refuseScan(describeProblem(fault, item.codes[0] ?? item.name));
    else change({ items });
    return !fault;
  }

  function add(item: PickedItem) {
    const { items } = current();
    const earlier = items.find((other) => isSameGoods(other, item));
    if (earlier?.unitId) return refuseScan(describeProblem('unit_repeated', item.codes[0]));
    const added = { ...item, qty: Math.min((earlier?.qty ?? 0) + 1, LIMITS.qty) };
    if (propose(item, [added, ...items.filter((other) => other !== earlier)]))
      playFeedback('accepted');
  }

  /** Zero takes the item off the list. */
  function setQty(item: PickedItem, qty: number) {
    const { items } = current();
    const listed = items.some((other) => isSameGoods(other, item)) ? items : [item, ...items];
    const changed = listed
      .map((other) => (isSameGoods(other, item) ? { ...other, qty } : other))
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

  /**
   * The draft is kept if `send` fails. After a lost reply the server answers with what it booked the
   * first time, so `goodsIn` reads that from the reply. `isWhole` is false if the list has changed since.
   */
  async function submit<Reply>(
    send: (draft: { id: string; lines: PickedLine[]; note: string }) => Promise<Reply>,
    goodsIn: (reply: Reply, id: string) => readonly PickedItem[],
  ) {
    const draft = current();
    const { id, items, note } = draft;
    await save(draft);
    const reply = await send({ id, lines: items.map(asPickedLine).reverse(), note });
    const booked = goodsIn(reply, id);
    const isWhole = itemsBeyond(items, booked).length + itemsBeyond(booked, items).length === 0;
    const latest = read()[key];
    if (latest?.id === id) await save(restOf(latest, booked));
    if (!isWhole)
      toast.error(
        t`This was booked before your last changes. What you added is still on the list.`,
      );
    return { reply, isWhole };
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
