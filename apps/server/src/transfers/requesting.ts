import {
  can,
  PickedItem,
  Problem,
  shownToApprover,
  stillInTransit,
  TRAVELLING_TRANSFER,
  UNSENT_TRANSFER,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { requestApproval, withdrawApproval, type ApprovalKind } from '../approvals';
import { found, newId, randomCode, type Command, type Work } from '../platform';
import { pickGoods } from '../stock';
import { dispatch, lockBothEnds, writeOff } from './moving';
import {
  findTransfer,
  insertTransfer,
  lockTransfer,
  requireEitherStore,
  requireStatus,
  updateTransfer,
  type OpenedTransfer,
} from './transfers';

type Request = ParsedInputOf<Api['createTransfer']>;

/** The goods are the sender's until they arrive, so that store approves their leaving and their loss. */
const approvesFor = ({ actor, stores }: Command, { fromStoreId }: { fromStoreId: string }) =>
  can(actor, 'stock.approve') && stores.has(fromStoreId);

/** Goods may leave a closed store, so that it can be emptied. */
async function checkStores({ db }: Work, { fromStoreId, toStoreId }: Request) {
  if (fromStoreId === toStoreId) throw new Problem('transfer_same_store');
  const read = (id: string) =>
    db.from('stores').selectAll().where('id', '=', id).executeTakeFirst();
  const [from, to] = await Promise.all([
    read(fromStoreId).then(found),
    read(toStoreId).then(found),
  ]);
  if (!to.active) throw new Problem('transfer_store_closed', { subject: to.name });
  return `${from.name} → ${to.name}`;
}

export async function createTransfer(command: Command, input: Request): Promise<OpenedTransfer> {
  const { id = newId(), fromStoreId, toStoreId, lines, note = '' } = input;
  const repeated = await lockTransfer(command, id);
  requireEitherStore(command, repeated ?? input);
  if (repeated) return repeated;

  const journey = await checkStores(command, input);
  const isApproved = approvesFor(command, input);
  const leavesNow = isApproved && input.dispatch === true;
  if (leavesNow) await lockBothEnds(command, input, lines);
  const items = await pickGoods(
    command,
    { storeId: fromStoreId, pile: 'in_stock', byQuantity: true },
    lines,
  );

  const { userId } = command.actor;
  const number = `DB${randomCode(7)}`;
  const approvalId = isApproved
    ? null
    : requestApproval(command, {
        refId: id,
        storeId: fromStoreId,
        requesterId: userId,
        detail: {
          type: 'transfer',
          number,
          note: `${journey} ${note}`.trim(),
          ...shownToApprover(items, 1),
        },
      });
  const transfer = insertTransfer(command, {
    id,
    number,
    fromStoreId,
    toStoreId,
    status: isApproved ? 'approved' : 'awaiting_approval',
    lines: items.map((item) => PickedItem.parse(item)),
    note,
    lossReason: '',
    requestedBy: userId,
    approvalId,
    createdAt: command.now,
  });
  if (leavesNow) await dispatch(command, transfer, { userId, lines });
  return transfer;
}

export function cancelTransfer(command: Command, transfer: OpenedTransfer): void {
  requireEitherStore(command, transfer);
  requireStatus(transfer, UNSENT_TRANSFER);
  if (transfer.approvalId) withdrawApproval(command, transfer.approvalId, transfer.fromStoreId);
  updateTransfer(command, transfer, { status: 'cancelled' });
}

export function askToWriteOff(
  command: Command,
  transfer: OpenedTransfer,
  lossReason: string,
): void {
  requireEitherStore(command, transfer);
  requireStatus(transfer, TRAVELLING_TRANSFER);
  const { id: refId, number, fromStoreId: storeId } = transfer;
  const { userId } = command.actor;
  if (transfer.approvalId) withdrawApproval(command, transfer.approvalId, storeId);

  const goods = shownToApprover(stillInTransit(transfer.steps), -1);
  const approvalId = approvesFor(command, transfer)
    ? null
    : requestApproval(command, {
        refId,
        storeId,
        requesterId: userId,
        detail: { type: 'transfer_loss', number, note: lossReason, ...goods },
      });
  updateTransfer(command, transfer, { approvalId, lossReason });
  if (!approvalId) writeOff(command, transfer, userId);
}

const aboutTransfer = {
  raisedWith: 'stock.transfer',
  covers: () => true,
  lock: lockTransfer,
} as const;

export const transferApproval: ApprovalKind<'transfer'> = {
  ...aboutTransfer,
  async decided(work, { refId, status }) {
    const transfer = found(await findTransfer(work, refId));
    updateTransfer(work, transfer, { status: status === 'approved' ? 'approved' : 'rejected' });
  },
};

export const transferLossApproval: ApprovalKind<'transfer_loss'> = {
  ...aboutTransfer,
  async decided(work, { refId, status, requesterId, approverId }) {
    const transfer = found(await findTransfer(work, refId));
    if (status === 'approved') writeOff(work, transfer, approverId ?? requesterId);
    else updateTransfer(work, transfer, { lossReason: '' });
  },
};
