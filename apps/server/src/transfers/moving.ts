import {
  costOfTaking,
  Problem,
  stillInTransit,
  transferExcess,
  transitKey,
  TRAVELLING_TRANSFER,
  type PickedLine,
} from '@phone-retail/core';
import { withdrawApproval } from '../approvals';
import { holdProducts } from '../catalog';
import { newId, type Work } from '../platform';
import {
  bringIn,
  incrementLevels,
  lockUnits,
  moveStock,
  pickGoods,
  unitsAmong,
  updateUnits,
} from '../stock';
import { requireStatus, updateTransfer, type OpenedTransfer, type Step } from './transfers';

/** Who takes a step, and the id that their device gave it. */
interface Taken {
  id?: string | undefined;
  userId: string;
}
type Scanned = Taken & { lines: readonly PickedLine[] };

/** Locks the units, then both stores' levels together, so that opposite transfers cannot deadlock. */
export async function lockBothEnds(
  work: Work,
  { fromStoreId, toStoreId }: Pick<OpenedTransfer, 'fromStoreId' | 'toStoreId'>,
  lines: readonly PickedLine[],
) {
  const products = await holdProducts(work, lines);
  const unitOf = await lockUnits(
    work,
    lines.flatMap(({ imei }) => imei ?? []),
  );
  incrementLevels(
    work,
    [...products.keys()].flatMap((productId) =>
      [fromStoreId, toStoreId].map((storeId) => ({ productId, storeId })),
    ),
  );
  return unitOf;
}

function refuseExcess(lines: readonly PickedLine[], expected: OpenedTransfer['lines']): void {
  for (const { productId, imei } of lines) {
    const fault = transferExcess(productId, lines, expected);
    const name = expected.find((item) => item.productId === productId)?.name;
    if (fault) throw new Problem(fault, { subject: imei ?? name });
  }
}

function recordStep(
  work: Work,
  transfer: OpenedTransfer,
  { id = newId(), userId, kind, items }: Taken & Pick<Step, 'kind' | 'items'>,
): void {
  const earlier = transfer.steps.flatMap((step) => step.items).length;
  const step = { kind, userId, at: work.now };
  work.db.insert(
    'transferEntries',
    items.map(({ productId, unitId, qty, value }, index) => ({
      ...step,
      transferId: transfer.id,
      position: earlier + index,
      stepId: id,
      productId,
      unitId,
      qty,
      value,
    })),
  );
  transfer.steps.push({ ...step, id, items });
  incrementLevels(
    work,
    items.map(({ productId, qty }) => ({
      productId,
      storeId: transfer.toStoreId,
      incoming: kind === 'dispatch' ? qty : -qty,
    })),
  );

  const afterward = stillInTransit(transfer.steps).length > 0 ? 'short' : 'completed';
  updateTransfer(work, transfer, { status: kind === 'dispatch' ? 'in_transit' : afterward });
}

export async function dispatch(work: Work, transfer: OpenedTransfer, { lines, ...taken }: Scanned) {
  requireStatus(transfer, ['approved']);
  refuseExcess(lines, transfer.lines);
  await lockBothEnds(work, transfer, lines);

  const storeId = transfer.fromStoreId;
  const items = await pickGoods(work, { storeId, pile: 'in_stock' }, lines);
  updateUnits(work, unitsAmong(items, storeId), { status: 'transit' });
  moveStock(
    work,
    { reason: 'transfer_out', refId: transfer.id, happenedAt: work.now },
    items.map(({ productId, unitId, qty, value }) => ({
      productId,
      storeId,
      unitId,
      qty: -qty,
      value: -value,
    })),
  );
  recordStep(work, transfer, { ...taken, kind: 'dispatch', items });
}

/** The part of what is in transit that these lines name, with its share of the cost. */
async function pickFromTransit(work: Work, transfer: OpenedTransfer, lines: readonly PickedLine[]) {
  const inTransit = stillInTransit(transfer.steps);
  refuseExcess(lines, inTransit);
  const unitOf = await lockBothEnds(work, transfer, lines);
  const balances = new Map(inTransit.map((item) => [transitKey(item), item]));

  return lines.map(({ productId, qty, imei }) => {
    const unit = imei ? unitOf(imei) : undefined;
    const balance = balances.get(imei ? (unit?.id ?? '') : productId);
    if (!imei && !balance) throw new Problem('unit_required');
    if (balance?.productId !== productId)
      throw new Problem('transfer_lacks_goods', { subject: imei });
    if (qty > balance.qty) throw new Problem('unit_repeated', { subject: imei });

    const value = costOfTaking(balance, qty, 0);
    balance.qty -= qty;
    balance.value -= value;
    // A unit's cost may have been corrected on the way.
    return { ...balance, qty, value, cost: unit?.cost ?? value };
  });
}

/** Takes goods out of transit, into the store that awaits them or back into the one that sent them. */
export async function land(
  work: Work,
  transfer: OpenedTransfer,
  kind: 'receive' | 'recall',
  { lines, ...taken }: Scanned,
) {
  requireStatus(transfer, TRAVELLING_TRANSFER);
  const items = await pickFromTransit(work, transfer, lines);
  const storeId = kind === 'receive' ? transfer.toStoreId : transfer.fromStoreId;
  updateUnits(work, unitsAmong(items, storeId), { status: 'in_stock', storeId });
  await bringIn(
    work,
    { reason: 'transfer_in', refId: transfer.id, happenedAt: work.now },
    items.map(({ productId, unitId, qty, cost }) => ({
      productId,
      storeId,
      unitId,
      qty,
      value: cost,
    })),
  );
  // A request to write off the rest was about other goods than are now left.
  if (transfer.approvalId) withdrawApproval(work, transfer.approvalId, transfer.fromStoreId);
  recordStep(work, transfer, { ...taken, kind, items });
}

/** No store's quantity changes, since the goods left the sender's at dispatch. */
export function writeOff(work: Work, transfer: OpenedTransfer, userId: string): void {
  const items = stillInTransit(transfer.steps);
  updateUnits(work, unitsAmong(items, transfer.fromStoreId), { status: 'gone' });
  recordStep(work, transfer, { userId, kind: 'write_off', items });
}
