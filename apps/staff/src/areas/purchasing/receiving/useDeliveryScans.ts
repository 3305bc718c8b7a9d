import { useLingui } from '@lingui/react/macro';
import {
  api,
  CODES_PER_CHECK,
  codesOf,
  hasLeft,
  mayBePairs,
  readLabel,
  scanOnto,
  unitCodesOn,
  vetUnits,
  withoutObjected,
  withUnits,
  type DraftUnit,
  type LabelCode,
  type Product,
  type ScanRefusal,
  type Unit,
} from '@phone-retail/core';
import { useState } from 'react';
import { refuseScan, useCodeLookup } from '@/areas/catalog';
import { describeProblem, till, useWorkplace } from '@/data';
import { playFeedback } from '@/device/feedback';
import type { ReceiptDraft } from './useReceiptDraft';

/** The beep waits this long for the server's word. A later objection still takes the unit off. */
const BEEP_DEADLINE_MS = 250;

async function unitsOnFile(units: readonly DraftUnit[]): Promise<Unit[]> {
  const codes = units.flatMap(codesOf);
  const found: Unit[] = [];
  for (let start = 0; start < codes.length; start += CODES_PER_CHECK) {
    const some = codes.slice(start, start + CODES_PER_CHECK).join();
    found.push(...(await till.account.call(api.findUnitsOnFile, { codes: some })).units);
  }
  return found;
}

/** Sorts each scan into the draft, and refuses on the spot what cannot come in. */
export function useDeliveryScans(draft: ReceiptDraft) {
  const { t } = useLingui();
  const workplace = useWorkplace();
  const lookUp = useCodeLookup();
  const [refusals, setRefusals] = useState<ScanRefusal[]>([]);
  /** A label whose IMEIs wait for the word on whether they come in pairs. */
  const [undecided, setUndecided] = useState<LabelCode[] | null>(null);

  const cached = (code: string) => till.stockView(workplace).match(code);
  const objectionTo = (code: string) =>
    cached(code)?.unit?.status === 'in_stock' ? 'unit_already_in_stock' : null;

  function refuse(refused: readonly ScanRefusal[]) {
    const [first] = refused;
    if (!first) return;
    const count = refused.length;
    refuseScan(count > 1 ? t`${count} codes were refused` : describeProblem(first.why, first.code));

    setRefusals((earlier) => [
      ...new Map([...earlier, ...refused].map((each) => [each.code, each])).values(),
    ]);
  }

  /** The device knows only this store's shelves. With no connection, booking makes this check. */
  async function askServer(units: readonly DraftUnit[]): Promise<'clear' | 'refused'> {
    const onFile = await unitsOnFile(units).catch(() => []);
    const checked = withoutObjected(draft.readLines(), onFile);
    if (checked.refusals.length === 0) return 'clear';
    draft.setLines(checked.lines);
    refuse(checked.refusals);
    return 'refused';
  }

  async function announce(vetted: ReturnType<typeof vetUnits>) {
    refuse(vetted.refusals);
    const patience = new Promise((resolve) => setTimeout(resolve, BEEP_DEADLINE_MS));
    const verdict = await Promise.race([askServer(vetted.accepted), patience]);
    if (verdict !== 'refused' && vetted.refusals.length === 0) playFeedback('accepted');
  }

  function takeProduct(product: Product) {
    if (product.service) return refuseScan(describeProblem('not_stocked'));
    draft.addProduct(product);
    playFeedback('accepted');
  }

  function takeCodes(codes: LabelCode[]) {
    const lines = draft.readLines();
    const [line] = lines;
    if (!line?.serialTracked) return refuseScan(t`Choose the product first, then scan its IMEIs.`);
    if (line.twoImeis === null && mayBePairs(codes)) {
      playFeedback('notice');
      return setUndecided(codes);
    }
    const scanned = scanOnto(lines, line, codes, objectionTo);
    draft.replace(scanned.line);
    void announce(scanned);
  }

  /** A label that names a product as well as its units needs no product chosen first. */
  async function takeLabel(label: LabelCode[], text: string) {
    const codes = unitCodesOn(label);
    const barcode = label.find(({ kind }) => kind === 'barcode')?.code;
    if (codes.length === 0) {
      if (!barcode) return refuseScan(t`That code names no phone. Scan the IMEI or serial number.`);
      const match = await lookUp(barcode);
      return match && takeProduct(match.product);
    }
    const product = barcode ? cached(barcode)?.product : undefined;
    if (product?.serialTracked) draft.addProduct(product);
    else if (product) return takeProduct(product);
    if (draft.readLines()[0]?.serialTracked) return takeCodes(codes);

    const match = await lookUp(text, () => {
      takeCodes(codes);
      return true;
    });
    if (!match) return;
    if (!match.unit) return takeProduct(match.product);
    if (!hasLeft(match.unit)) return refuse([{ code: text, why: 'unit_already_in_stock' }]);
    // A unit that is coming back brings its product along.
    draft.addProduct(match.product);
    takeCodes(codes);
  }

  function scan(text: string) {
    if (undecided) return refuseScan(t`First say whether each phone has two IMEIs.`);
    const match = cached(text);
    if (match && !match.unit) return takeProduct(match.product);
    void takeLabel(readLabel(text), text);
  }

  function decide(twoImeis: boolean) {
    const [line] = draft.readLines();
    setUndecided(null);
    if (!line || !undecided) return;
    draft.replace({ ...line, twoImeis });
    takeCodes(undecided);
  }

  function takeList(units: readonly DraftUnit[]) {
    const lines = draft.readLines();
    const [line] = lines;
    if (!line) return;
    const vetted = vetUnits(lines, units, objectionTo);
    draft.replace(withUnits(line, [...line.units, ...vetted.accepted]));
    void announce(vetted);
  }

  return {
    scan,
    takeProduct,
    takeList,
    undecided,
    decide,
    refusals,
    clearRefusals: () => setRefusals([]),
    recheck: () => askServer(draft.readLines().flatMap((line) => line.units)),
  };
}

export type DeliveryScans = ReturnType<typeof useDeliveryScans>;
